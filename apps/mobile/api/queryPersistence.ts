import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";

import type { KeyValueStore } from "../platform/PlatformServices";
import { APP_VERSION } from "../platform/shared/environment";
import type { AuthenticationStore } from "../stores/authentication";
import { isUnavailableError } from "./errors";
import { keepFirstPage } from "./pages";

/** Android's AsyncStorage cannot read an entry larger than about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;

type StoredQuery = DehydratedState["queries"][number];

export function getQueryCacheKey(userId: string): string {
  return `crewgrid.query-cache.${userId}`;
}

/** True for the member's own profile and for unfiltered lists, such as the feed and saved jobs. */
function isPinned({ queryKey }: StoredQuery, userId: string): boolean {
  const { path, query } = queryKey[0] as { path?: object; query?: object };
  return Object.values({ ...path, ...query }).every((value) => !value || value === userId);
}

function removeTransientState(query: StoredQuery): StoredQuery {
  const data = keepFirstPage(query.state.data);
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/** Keeps the queries that fit in `MAX_CACHE_BYTES`: pinned ones first, then the most recent. */
export function serializeCache(client: PersistedClient, userId: string): string {
  const rankedQueries = client.clientState.queries
    .map(removeTransientState)
    .sort(
      (first, second) =>
        Number(isPinned(second, userId)) - Number(isPinned(first, userId)) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of rankedQueries) {
    const byteCount = encoder.encode(JSON.stringify(query)).byteLength;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  userId: string,
  storage: KeyValueStore,
  authentication: AuthenticationStore,
): PersistQueryClientProviderProps["persistOptions"] {
  const isSignedIn = (): boolean => authentication.getState().session?.user.id === userId;

  // Reads are asynchronous and writes are throttled, so either can finish after a sign-out.
  const accountStorage: KeyValueStore = {
    async getItem(key) {
      const value = await storage.getItem(key);
      return isSignedIn() ? value : null;
    },
    async setItem(key, value) {
      if (isSignedIn()) {
        await storage.setItem(key, value);
      }
    },
    removeItem: (key) => storage.removeItem(key),
  };

  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage,
      key: getQueryCacheKey(userId),
      serialize: (client) => serializeCache(client, userId),
    }),
    buster: APP_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refresh failed, which is when its data matters most.
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && !isUnavailableError(state.error),
    },
  };
}
