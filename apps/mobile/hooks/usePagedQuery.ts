import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import {
  createPagedOptions,
  discardLaterPages,
  type GeneratedOptions,
  type OperationKey,
  type Page,
} from "../api/pages";

/** A refresh costs one round trip a page, so a longer list refreshes only on request. */
const MAX_AUTOMATICALLY_REFRESHED_PAGES = 3;

type PagedQueryOptions = {
  enabled?: boolean;
  /** Shows the previous parameters' results while the new ones load, as in search. */
  shouldKeepPreviousData?: boolean;
};

export type PagedQuery<Item> = UseInfiniteQueryResult<Page<Item>>;

function mergePages<Response extends Page>({ pages }: InfiniteData<Response>): Response {
  return { ...(pages[0] as Response), items: pages.flatMap((page) => page.items) };
}

function shouldRefreshAutomatically({
  state,
}: {
  state: { data?: { pages: unknown[] } };
}): boolean {
  return (state.data?.pages.length ?? 0) <= MAX_AUTOMATICALLY_REFRESHED_PAGES;
}

/**
 * Pages through a list route: `usePagedQuery(listCommentsOptions({ client, path: { id } }))`.
 * `data` is the first page with the `items` of every loaded page. `refetch` returns to one page.
 */
export function usePagedQuery<Response extends Page, Key extends OperationKey>(
  generatedOptions: GeneratedOptions<Response, Key>,
  { enabled, shouldKeepPreviousData }: PagedQueryOptions = {},
): UseInfiniteQueryResult<Response> {
  const queryClient = useQueryClient();
  const options = createPagedOptions(generatedOptions);

  const query = useInfiniteQuery({
    ...options,
    enabled,
    select: mergePages<Response>,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    refetchOnWindowFocus: shouldRefreshAutomatically,
    refetchOnReconnect: shouldRefreshAutomatically,
  });

  return {
    ...query,
    refetch: (refetchOptions) => {
      queryClient
        .getQueryCache()
        .findAll({ queryKey: options.queryKey, exact: true })
        .forEach(discardLaterPages);
      return query.refetch(refetchOptions);
    },
  };
}
