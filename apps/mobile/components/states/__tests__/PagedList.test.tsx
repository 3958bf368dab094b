import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AxiosError, type AxiosResponse } from "axios";
import type { ComponentProps } from "react";
import { Text } from "react-native";

import { createProviders } from "../../../tests/support/createProviders";
import { PagedList } from "../PagedList";

jest.mock("expo-router", () => ({ useScrollToTop: jest.fn(), useNavigation: jest.fn() }));

type Query = ComponentProps<typeof PagedList<string>>["query"];

const data = { items: ["First item"] };

function createError(status: number) {
  return new AxiosError("Request failed", undefined, undefined, null, { status } as AxiosResponse);
}

async function renderList(state: Partial<Query>) {
  const query: Query = {
    data: undefined,
    error: null,
    fetchStatus: "idle",
    dataUpdatedAt: 0,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...state,
  };
  render(
    <PagedList
      query={query}
      getKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      emptyState={<Text>No items</Text>}
    />,
    { wrapper: await createProviders() },
  );
  // FlashList finishes its first layout in the next frame.
  await act(() => new Promise(requestAnimationFrame));
  return query;
}

it("shows a skeleton during the first load", async () => {
  await renderList({ fetchStatus: "fetching" });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows the empty state for a list with no items", async () => {
  await renderList({ data: { items: [] } });

  expect(screen.getByText("No items")).toBeOnTheScreen();
});

it("shows a failure as an error, never as an empty list", async () => {
  await renderList({ error: createError(503) });

  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
  expect(screen.queryByText("No items")).not.toBeOnTheScreen();
});

it("says that it is offline when nothing is cached", async () => {
  await renderList({ fetchStatus: "paused" });

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

it("keeps its items under a banner when a refresh fails", async () => {
  await renderList({ data, error: createError(503) });

  expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText("First item")).toBeOnTheScreen();
});

it("hides cached items once the server refuses access", async () => {
  await renderList({ data, error: createError(403) });

  expect(screen.queryByText("First item")).not.toBeOnTheScreen();
});

it("loads the next page when the end is in view", async () => {
  const query = await renderList({ data, hasNextPage: true });

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it("loads a failed page again only on Retry", async () => {
  const query = await renderList({
    data,
    hasNextPage: true,
    isFetchNextPageError: true,
    error: createError(503),
  });

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
