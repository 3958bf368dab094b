import type { InfiniteData, Query, QueryFunction, QueryKey } from "@tanstack/react-query";

export type Page<Item = unknown> = { items: Item[]; nextCursor: string | null };

/** A generated query key, which holds the operation's parameters. */
export type OperationKey = [{ path?: unknown; query?: unknown }];

/** What a generated `*Options` function returns. */
export type GeneratedOptions<Response, Key extends OperationKey> = {
  queryKey: NoInfer<Key>;
  queryFn?: QueryFunction<Response, Key>;
};

type PagedOptions<Response> = {
  queryKey: QueryKey;
  queryFn: QueryFunction<Response, QueryKey, string | null>;
  initialPageParam: string | null;
  getNextPageParam: (lastPage: Response) => string | null;
};

/** Converts the generated options of a list route into options for an infinite query. */
export function createPagedOptions<Response extends Page, Key extends OperationKey>({
  queryKey: [parameters],
  queryFn,
}: GeneratedOptions<Response, Key>): PagedOptions<Response> {
  const fetchPage = queryFn as QueryFunction<Response>;
  return {
    queryKey: [{ ...parameters, _infinite: true }],
    // A generated `queryFn` reads its request parameters from the key that it receives.
    queryFn: ({ client, meta, signal, pageParam }) => {
      const query = { ...(parameters.query as object), cursor: pageParam ?? undefined };
      return fetchPage({ client, meta, signal, queryKey: [{ ...parameters, query }] });
    },
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

/** Returns `data` itself unless it is an infinite query's data with more than one page. */
export function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data) && data.pages.length > 1
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Unlike `setQueryData`, this leaves the query's age and invalidation unchanged. */
export function discardLaterPages(query: Pick<Query, "state" | "setState">): void {
  const data = keepFirstPage(query.state.data);
  if (data !== query.state.data) {
    query.setState({ data });
  }
}
