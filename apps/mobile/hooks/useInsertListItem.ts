import { type InfiniteData, useQueryClient } from "@tanstack/react-query";

import {
  createPagedOptions,
  type GeneratedOptions,
  type OperationKey,
  type Page,
} from "../api/pages";

type InsertListItem = <
  Item extends { id: string },
  Response extends Page<Item>,
  Key extends OperationKey,
>(
  listOptions: GeneratedOptions<Response, Key>,
  item: Item,
  position: "start" | "end",
) => void;

/** Returns a function that shows a created record in a cached paged list without a round trip. */
export function useInsertListItem(): InsertListItem {
  const queryClient = useQueryClient();
  return (listOptions, item, position) => {
    const { queryKey } = createPagedOptions(listOptions);
    queryClient.setQueriesData<InfiniteData<Page<typeof item>>>(
      { queryKey, exact: true },
      (data) => {
        if (!data || data.pages.some((page) => page.items.some(({ id }) => id === item.id)))
          return data;
        const pageIndex = position === "start" ? 0 : data.pages.length - 1;
        const pages = data.pages.map((page, index) => {
          if (index !== pageIndex) return page;
          return {
            ...page,
            items: position === "start" ? [item, ...page.items] : [...page.items, item],
          };
        });
        return { ...data, pages };
      },
    );
    // A response that is already on its way predates the record and would drop it again.
    void queryClient.refetchQueries({ queryKey, exact: true, fetchStatus: "fetching" });
  };
}
