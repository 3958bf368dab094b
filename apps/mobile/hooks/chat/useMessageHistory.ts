import {
  type Client,
  type Conversation,
  listMessages,
  listMessagesQueryKey,
} from "@crewgrid/api-client";
import {
  type QueryClient,
  type QueryKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import {
  createHistory,
  fetchMissedMessages,
  type FetchPage,
  fetchRange,
  mergeHistories,
  type MessageHistory,
  PAGE_SIZE,
  trimHistory,
} from "../../chat/messageHistory";
import { useApiClient } from "../useApiClient";

export type MessageHistoryState = {
  query: UseQueryResult<MessageHistory>;
  hasEarlierPage: boolean;
  isLoadingEarlierPage: boolean;
  loadEarlierPage: () => void;
};

function createPageFetcher(client: Client, id: string): FetchPage {
  return async (query) => (await listMessages({ client, path: { id }, query })).data;
}

export function createHistoryOptions(
  queryClient: QueryClient,
  client: Client,
  id: string,
): { queryKey: QueryKey; queryFn: () => Promise<MessageHistory> } {
  const queryKey = listMessagesQueryKey({ client, path: { id } });
  const fetchPage = createPageFetcher(client, id);
  const getCachedHistory = (): MessageHistory | undefined => queryClient.getQueryData(queryKey);
  return {
    queryKey,
    queryFn: async () => {
      const update = await fetchMissedMessages(fetchPage, getCachedHistory()?.lastSequence);
      return mergeHistories(getCachedHistory() ?? update, update);
    },
  };
}

/** `conversation`, once it is known, supplies its last message until the history arrives. */
export function useMessageHistory(
  id: string,
  conversation: Conversation | undefined,
): MessageHistoryState {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = useMemo(() => listMessagesQueryKey({ client, path: { id } }), [client, id]);
  const fetchPage = createPageFetcher(client, id);

  const query = useQuery({
    ...createHistoryOptions(queryClient, client, id),
    initialData: () => conversation && createHistory(conversation.lastMessage),
    initialDataUpdatedAt: 0,
  });
  const firstSequence = query.data?.firstSequence ?? 1;

  const earlierPageMutation = useMutation({
    mutationFn: () => fetchRange(fetchPage, { limit: PAGE_SIZE, beforeSequence: firstSequence }),
    onSuccess: (range) =>
      queryClient.setQueryData<MessageHistory>(
        queryKey,
        (history) => history && mergeHistories(history, range),
      ),
  });

  // Closing the conversation discards its earlier pages.
  useEffect(
    () => () => {
      const cachedQuery = queryClient.getQueryCache().find<MessageHistory>({ queryKey });
      const history = cachedQuery?.state.data;
      if (history) cachedQuery.setState({ data: trimHistory(history) });
    },
    [queryClient, queryKey],
  );

  return {
    query,
    hasEarlierPage: firstSequence > 1,
    isLoadingEarlierPage: earlierPageMutation.isPending || query.isFetching,
    loadEarlierPage: () => earlierPageMutation.mutate(),
  };
}
