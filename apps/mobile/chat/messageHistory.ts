import type { ChatMessage } from "@crewgrid/api-client";

import type { Page } from "../api/pages";

export const PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
/** Past this many missed messages, the rest load as earlier history. */
const MAX_CATCH_UP_COUNT = 300;

/**
 * `messages` is newest first, and is complete from `firstSequence` to `lastSequence`. It can also
 * hold later messages that arrived after a gap. The range skips the sequences of hidden messages.
 */
export type MessageHistory = {
  messages: ChatMessage[];
  firstSequence: number;
  lastSequence: number;
};

type PageRequest = { limit: number; beforeSequence?: number };
export type FetchPage = (request: PageRequest) => Promise<Page<ChatMessage>>;

function buildHistory(
  unsortedMessages: ChatMessage[],
  firstSequence: number,
  completeSequence: number,
): MessageHistory {
  const sequences = new Set(unsortedMessages.map(({ sequence }) => sequence));
  let lastSequence = completeSequence;
  while (sequences.has(lastSequence + 1)) lastSequence += 1;
  const messages = [...unsortedMessages].sort((first, second) => second.sequence - first.sequence);
  return { messages, firstSequence, lastSequence };
}

/** The part of a history that a conversation's preview contains. */
export function createHistory(lastMessage: ChatMessage | null): MessageHistory {
  return lastMessage
    ? buildHistory([lastMessage], lastMessage.sequence, lastMessage.sequence)
    : buildHistory([], 1, 0);
}

export function hasGap({ messages, lastSequence }: MessageHistory): boolean {
  return (messages[0]?.sequence ?? 0) > lastSequence;
}

export function addMessage(history: MessageHistory, message: ChatMessage): MessageHistory {
  if (message.sequence < history.firstSequence) return history;
  const otherMessages = history.messages.filter(({ id }) => id !== message.id);
  return buildHistory([message, ...otherMessages], history.firstSequence, history.lastSequence);
}

/** `update` replaces its range of `history`. Of two disjoint ranges, the newer remains. */
export function mergeHistories(history: MessageHistory, update: MessageHistory): MessageHistory {
  if (update.lastSequence + 1 < history.firstSequence) return history;
  const isDisjoint = history.lastSequence + 1 < update.firstSequence;
  const retainedMessages = history.messages.filter(
    ({ sequence }) =>
      sequence > update.lastSequence || (!isDisjoint && sequence < update.firstSequence),
  );
  return buildHistory(
    [...retainedMessages, ...update.messages],
    isDisjoint ? update.firstSequence : Math.min(history.firstSequence, update.firstSequence),
    Math.max(history.lastSequence, update.lastSequence),
  );
}

/** Keeps the newest page, which bounds the offline cache and is what the next refresh replaces. */
export function trimHistory(history: MessageHistory): MessageHistory {
  const firstSequence = Math.max(history.firstSequence, history.lastSequence - PAGE_SIZE + 1);
  const messages = history.messages.filter(({ sequence }) => sequence >= firstSequence);
  return { ...history, messages, firstSequence };
}

export async function fetchRange(
  fetchPage: FetchPage,
  request: PageRequest,
): Promise<MessageHistory> {
  const { items, nextCursor } = await fetchPage(request);
  return {
    messages: items,
    firstSequence: nextCursor ? Math.min(...items.map(({ sequence }) => sequence)) : 1,
    lastSequence: request.beforeSequence ? request.beforeSequence - 1 : (items[0]?.sequence ?? 0),
  };
}

/** Fetches the newest page, and the messages between it and `knownSequence`. */
export async function fetchMissedMessages(
  fetchPage: FetchPage,
  knownSequence?: number,
): Promise<MessageHistory> {
  let history = await fetchRange(fetchPage, { limit: PAGE_SIZE });
  if (knownSequence === undefined) return history;

  while (
    history.firstSequence > knownSequence + 1 &&
    history.messages.length < MAX_CATCH_UP_COUNT
  ) {
    const limit = Math.min(history.firstSequence - knownSequence - 1, MAX_PAGE_SIZE);
    const range = await fetchRange(fetchPage, { limit, beforeSequence: history.firstSequence });
    history = mergeHistories(history, range);
  }
  // Known messages after the newest one in the response have been hidden.
  return { ...history, lastSequence: Math.max(history.lastSequence, knownSequence) };
}
