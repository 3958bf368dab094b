import {
  listNewsItemsOptions,
  listNewsItemsQueryKey,
  listNewsSourcesOptions,
  type NewsItem,
} from "@crewgrid/api-client";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

/** One source's list starts from its items in the unfiltered list, so the filter works offline. */
export function useNewsQuery(source: string | undefined): UseQueryResult<NewsItem[]> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const unfilteredKey = listNewsItemsQueryKey({ client, query: {} });

  function findCachedItems(): NewsItem[] | undefined {
    const items = queryClient
      .getQueryData<NewsItem[]>(unfilteredKey)
      ?.filter((item) => item.source === source);
    return items?.length ? items : undefined;
  }

  return useQuery({
    ...listNewsItemsOptions({ client, query: { source } }),
    initialData: findCachedItems,
    initialDataUpdatedAt: () => queryClient.getQueryState(unfilteredKey)?.dataUpdatedAt,
  });
}

export function useNewsSourcesQuery(): UseQueryResult<string[]> {
  return useQuery(listNewsSourcesOptions({ client: useApiClient() }));
}
