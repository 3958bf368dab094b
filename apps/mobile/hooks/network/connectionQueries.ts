import {
  type Connection,
  type ConnectionDirection,
  listConnectionsOptions,
  listMutualConnectionsOptions,
  type NetworkMember,
} from "@crewgrid/api-client";

import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";

export function useConnectionsQuery(q: string): PagedQuery<Connection> {
  const client = useApiClient();
  // Offline, the previous results would stay on screen as if they matched `q`.
  const shouldKeepPreviousData = useIsOnline();
  return usePagedQuery(listConnectionsOptions({ client, query: { q } }), {
    shouldKeepPreviousData,
  });
}

export function useRequestsQuery(direction: ConnectionDirection): PagedQuery<Connection> {
  const client = useApiClient();
  return usePagedQuery(listConnectionsOptions({ client, query: { status: "pending", direction } }));
}

export function useMutualConnectionsQuery(userId: string): PagedQuery<NetworkMember> {
  return usePagedQuery(listMutualConnectionsOptions({ client: useApiClient(), path: { userId } }));
}
