import type {
  ChatMessage,
  Conversation,
  OperationName,
  ServerFrame,
  UnreadCounts,
} from "@crewgrid/api-client";
import type { InfiniteData, Query, QueryClient, QueryFilters } from "@tanstack/react-query";

import type { Page } from "../api/pages";
import { addMessage, hasGap, type MessageHistory } from "./messageHistory";

type ConversationList = InfiniteData<Page<Conversation>>;

/** The operations whose cached data the socket keeps current. */
const LIVE_OPERATIONS: OperationName[] = [
  "getUnreadCounts",
  "listConversations",
  "getConversation",
  "listMessages",
  "listNotifications",
];

function createFilter(operationName: OperationName, id?: string): QueryFilters {
  return { queryKey: [id ? { _id: operationName, path: { id } } : { _id: operationName }] };
}

function runAfterFetch(query: Query, callback: () => unknown): void {
  if (query.state.fetchStatus === "fetching") void query.promise?.then(callback, callback);
}

/** A response in flight may predate the frame, so `update` is applied to that response too. */
function updateQueries<Data>(
  queryClient: QueryClient,
  filter: QueryFilters,
  update: (data: Data) => Data,
  isIncomplete?: (data: Data) => boolean,
): void {
  function updateQuery(query: Query): void {
    if (query.state.data === undefined) return;
    const data = update(query.state.data as Data);
    query.setState({ data });
    if (isIncomplete?.(data) && query.state.fetchStatus === "idle") {
      void queryClient.invalidateQueries(filter);
    }
  }

  for (const query of queryClient.getQueryCache().findAll(filter)) {
    runAfterFetch(query, () => updateQuery(query));
    updateQuery(query);
  }
}

/** Lets a request in flight finish first, so that a slow link still shows its response. */
function refreshQueries(queryClient: QueryClient, filter: QueryFilters): void {
  for (const query of queryClient.getQueryCache().findAll(filter)) {
    const invalidateQuery = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey: query.queryKey }, { cancelRefetch: false });
    runAfterFetch(query, invalidateQuery);
    void invalidateQuery();
  }
}

function listConversations(list: ConversationList): Conversation[] {
  return list.pages.flatMap((page) => page.items);
}

function mapPages(
  list: ConversationList,
  update: (items: Conversation[], pageIndex: number) => Conversation[],
): ConversationList {
  const pages = list.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
  return { ...list, pages };
}

function moveConversationToTop(list: ConversationList, message: ChatMessage): ConversationList {
  const conversation = listConversations(list).find(({ id }) => id === message.conversationId);
  if (!conversation || (conversation.lastMessage?.sequence ?? 0) >= message.sequence) return list;
  return mapPages(list, (items, pageIndex) => [
    ...(pageIndex === 0 ? [{ ...conversation, lastMessage: message }] : []),
    ...items.filter((item) => item !== conversation),
  ]);
}

function applyMessage(queryClient: QueryClient, message: ChatMessage): void {
  updateQueries<MessageHistory>(
    queryClient,
    createFilter("listMessages", message.conversationId),
    (history) => addMessage(history, message),
    hasGap,
  );
  updateQueries<ConversationList>(
    queryClient,
    createFilter("listConversations"),
    (list) => moveConversationToTop(list, message),
    (list) => !listConversations(list).some(({ id }) => id === message.conversationId),
  );
}

function applyConversationCount(queryClient: QueryClient, id: string, unreadCount: number): void {
  const updateConversation = (conversation: Conversation): Conversation =>
    conversation.id === id ? { ...conversation, unreadCount } : conversation;
  updateQueries(queryClient, createFilter("getConversation", id), updateConversation);
  updateQueries<ConversationList>(queryClient, createFilter("listConversations"), (list) =>
    mapPages(list, (items) => items.map(updateConversation)),
  );
}

function applyTotalCounts(queryClient: QueryClient, changes: Partial<UnreadCounts>): void {
  const filter = createFilter("getUnreadCounts");
  updateQueries<UnreadCounts>(queryClient, filter, (counts) => ({ ...counts, ...changes }));
}

export function applyFrameToCache(queryClient: QueryClient, frame: ServerFrame): void {
  switch (frame.type) {
    case "message":
      applyMessage(queryClient, frame);
      break;
    case "unread":
      applyConversationCount(queryClient, frame.conversationId, frame.count);
      applyTotalCounts(queryClient, { messages: frame.totalCount });
      break;
    case "notification":
      applyTotalCounts(queryClient, { notifications: frame.count });
      if (frame.count > 0) refreshQueries(queryClient, createFilter("listNotifications"));
      break;
    case "error":
      if (frame.code === "not_allowed") {
        refreshQueries(queryClient, createFilter("getConversation"));
      }
      break;
  }
}

/** Recovers the frames that were lost before a connection opened or a `resync` arrived. */
export function refreshLiveQueries(queryClient: QueryClient): void {
  LIVE_OPERATIONS.forEach((name) => refreshQueries(queryClient, createFilter(name)));
}
