import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";

import { useIsOnline } from "../../hooks/useIsOnline";

export type ScreenQuery = { dataUpdatedAt: number; refetch: () => Promise<unknown> };

/** Adds a query to the enclosing screen and returns the function that removes it. */
type RegisterQuery = (query: ScreenQuery) => () => void;

export const RegisterQueryContext = createContext<RegisterQuery | null>(null);
export const ScreenQueriesContext = createContext<readonly ScreenQuery[]>([]);

/**
 * Connects a query to its screen's Offline bar, pull to refresh and Refresh button. `PagedList`
 * and `QueryView` call it for their own query.
 */
export function useScreenQuery({ dataUpdatedAt, refetch }: ScreenQuery): void {
  const registerQuery = useContext(RegisterQueryContext);
  // `refetch` may be a new function on every render, which must not register the query again.
  const refetchQuery = useEffectEvent(() => refetch());
  useEffect(
    () => registerQuery?.({ dataUpdatedAt, refetch: () => refetchQuery() }),
    [registerQuery, dataUpdatedAt],
  );
}

type ScreenRefresh = { canRefresh: boolean; isRefreshing: boolean; refreshScreen: () => void };

/** `isRefreshing` covers only the caller's own refresh, so a background refetch shows no spinner. */
export function useScreenRefresh(): ScreenRefresh {
  const queries = useContext(ScreenQueriesContext);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshScreen(): void {
    setIsRefreshing(true);
    void Promise.all(queries.map((query) => query.refetch())).finally(() => setIsRefreshing(false));
  }

  // Offline, react-query holds a refetch until the connection returns.
  return { canRefresh: queries.length > 0, isRefreshing: isRefreshing && isOnline, refreshScreen };
}
