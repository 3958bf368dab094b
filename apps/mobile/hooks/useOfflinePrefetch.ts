import {
  getProfileOptions,
  listConversationsOptions,
  listFeedPostsOptions,
  listJobsOptions,
  listMyApplicationsOptions,
  listNewsItemsOptions,
  listSavedJobsOptions,
  type Client,
} from "@crewgrid/api-client";
import { focusManager, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import {
  createPagedOptions,
  type GeneratedOptions,
  type OperationKey,
  type Page,
} from "../api/pages";
import { createHistoryOptions } from "./chat/useMessageHistory";
import { useApiClient } from "./useApiClient";
import { useCurrentUser } from "./useCurrentUser";

/** Keeps the prefetch from competing with the first screens' requests for bandwidth. */
const START_DELAY_MS = 30_000;
const MAX_AGE_MS = 3_600_000;
const RECENT_CONVERSATION_COUNT = 5;

async function prefetchOfflineData(
  queryClient: QueryClient,
  client: Client,
  userId: string,
): Promise<void> {
  const staleTime = MAX_AGE_MS;

  async function fetchFirstPage<Response extends Page, Key extends OperationKey>(
    options: GeneratedOptions<Response, Key>,
  ): Promise<Response | undefined> {
    const { pages } = await queryClient.fetchInfiniteQuery({
      ...createPagedOptions(options),
      staleTime,
    });
    return pages[0];
  }

  async function fetchRecentChats(): Promise<void> {
    const conversations = await fetchFirstPage(listConversationsOptions({ client }));
    for (const { id } of conversations?.items.slice(0, RECENT_CONVERSATION_COUNT) ?? []) {
      void queryClient.prefetchQuery({
        ...createHistoryOptions(queryClient, client, id),
        staleTime,
      });
    }
  }

  // A failure is ignored here, because the screen that needs the data requests it again.
  await Promise.allSettled([
    queryClient.fetchQuery({ ...getProfileOptions({ client, path: { userId } }), staleTime }),
    queryClient.fetchQuery({ ...listNewsItemsOptions({ client, query: {} }), staleTime }),
    fetchFirstPage(listFeedPostsOptions({ client })),
    fetchFirstPage(listJobsOptions({ client, query: {} })),
    fetchFirstPage(listSavedJobsOptions({ client })),
    fetchFirstPage(listMyApplicationsOptions({ client })),
    fetchRecentChats(),
  ]);
}

/** Caches what a member needs offline, even if they have not opened its screen. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const client = useApiClient();
  const userId = useCurrentUser().id;

  useEffect(() => {
    const startPrefetch = (): void => void prefetchOfflineData(queryClient, client, userId);
    const timer = setTimeout(startPrefetch, START_DELAY_MS);
    const unsubscribe = focusManager.subscribe((isForeground) => {
      if (!isForeground) {
        startPrefetch();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [client, queryClient, userId]);
}
