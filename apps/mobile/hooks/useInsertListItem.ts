import { type InfiniteData, useQueryClient } from "@tanstack/react-query";

import {
  createPagedOptions,
  type GeneratedOptions,
  type OperationKey,
  type Page,
} from "../api/pages";

type ListPosition = "start" | "end";

type InsertListItem = <
  Item extends { id: string },
  Response extends Page<Item>,
  Key extends OperationKey,
>(
  listOptions: GeneratedOptions<Response, Key>,
  item: Item,
  position: ListPosition,
) => void;

function insertItem<Item extends { id: string }>(
  pages: Page<Item>[],
  item: Item,
  position: ListPosition,
): Page<Item>[] {
  const isListed = pages.some((page) => page.items.some(({ id }) => id === item.id));
  if (isListed) return pages;

  const targetPage = pages.at(position === "start" ? 0 : -1);
  return pages.map((page) =>
    page === targetPage
      ? { ...page, items: position === "start" ? [item, ...page.items] : [...page.items, item] }
      : page,
  );
}

/** Returns a function that shows a created record in a cached paged list without a round trip. */
export function useInsertListItem(): InsertListItem {
  const queryClient = useQueryClient();
  return (listOptions, item, position) => {
    const { queryKey } = createPagedOptions(listOptions);
    queryClient.setQueriesData<InfiniteData<Page<typeof item>>>(
      { queryKey, exact: true },
      (data) => data && { ...data, pages: insertItem(data.pages, item, position) },
    );
    // The response to a request that is in flight predates the record and would remove it again.
    void queryClient.refetchQueries({ queryKey, exact: true, fetchStatus: "fetching" });
  };
}
