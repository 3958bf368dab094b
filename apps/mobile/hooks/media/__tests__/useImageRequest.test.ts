import { useQueryClient } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { createProviders } from "../../../tests/support/createProviders";
import { usePreferences } from "../../usePreferences";
import { useImageRequest } from "../useImageRequest";

let wrapper: Awaited<ReturnType<typeof createProviders>>;

beforeEach(async () => {
  wrapper = await createProviders();
});

function renderRequest(url = "/media/first") {
  return renderHook(() => useImageRequest(url), { wrapper }).result;
}

describe("with the data saver on", () => {
  beforeEach(() => {
    const { updatePreferences } = renderHook(usePreferences, { wrapper }).result.current;
    act(() => void updatePreferences({ isDataSaverEnabled: true }));
  });

  it("defers every image but the requested one", () => {
    act(renderRequest("/media/first").current.requestImage);

    expect(renderRequest("/media/second").current.status).toBe("deferred");
  });

  it("does not defer a requested image again on another screen", () => {
    act(renderRequest().current.requestImage);

    expect(renderRequest().current.status).toBe("requested");
  });
});

it("reports a failed download", () => {
  const request = renderRequest();

  act(request.current.reportFailure);

  expect(request.current.status).toBe("failed");
});

it("repeats a failed download after a query succeeds", async () => {
  const queryClient = renderHook(() => useQueryClient(), { wrapper }).result.current;
  const request = renderRequest();
  act(request.current.reportFailure);

  await act(() => queryClient.prefetchQuery({ queryKey: ["feed"], queryFn: () => [] }));

  expect(request.current.status).toBe("requested");
});

it("does not repeat a failed download after a local write to the cache", () => {
  const queryClient = renderHook(() => useQueryClient(), { wrapper }).result.current;
  const request = renderRequest();
  act(request.current.reportFailure);

  act(() => void queryClient.setQueryData(["feed"], []));

  expect(request.current.status).toBe("failed");
});
