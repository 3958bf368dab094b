import {
  type Conversation,
  createConversation,
  getConversationOptions,
  listConversationsOptions,
  zConversation,
} from "@crewgrid/api-client";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordQuery } from "../useRecordQuery";

export function useConversationsQuery(): PagedQuery<Conversation> {
  return usePagedQuery(listConversationsOptions({ client: useApiClient() }));
}

export function useConversationQuery(id: string): UseQueryResult<Conversation> {
  const client = useApiClient();
  return useRecordQuery(getConversationOptions({ client, path: { id } }), zConversation, id);
}

/** Finds or creates the conversation with a member. A pair has only one, so this is a query. */
export function useConversationWithQuery(recipientId: string): UseQueryResult<Conversation> {
  const client = useApiClient();
  const cachedList = usePagedQuery(listConversationsOptions({ client }), { enabled: false }).data;
  return useQuery({
    queryKey: [{ _id: "createConversation", path: { recipientId } }],
    queryFn: async () => (await createConversation({ client, body: { recipientId } })).data,
    placeholderData: cachedList?.items.find(({ peer }) => peer?.userId === recipientId),
  });
}
