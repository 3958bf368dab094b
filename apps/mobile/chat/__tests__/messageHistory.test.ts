import type { ChatMessage } from "@crewgrid/api-client";

import {
  addMessage,
  fetchMissedMessages,
  type FetchPage,
  hasGap,
  mergeHistories,
  trimHistory,
} from "../messageHistory";

function createMessage(sequence: number) {
  return { id: `message-${sequence}`, sequence } as ChatMessage;
}

function createRange(firstSequence: number, lastSequence: number) {
  const length = lastSequence - firstSequence + 1;
  const messages = Array.from({ length }, (_, index) => createMessage(lastSequence - index));
  return { messages, firstSequence, lastSequence };
}

function createFetchPage(messageCount: number): FetchPage {
  return async ({ limit, beforeSequence = messageCount + 1 }) => {
    const { messages } = createRange(1, beforeSequence - 1);
    return { items: messages.slice(0, limit), nextCursor: messages.length > limit ? "next" : null };
  };
}

describe("addMessage", () => {
  it("keeps one copy of a repeated message", () => {
    expect(addMessage(createRange(1, 3), createMessage(3))).toEqual(createRange(1, 3));
  });

  it("leaves a gap when a sequence is skipped", () => {
    expect(hasGap(addMessage(createRange(1, 3), createMessage(5)))).toBe(true);
  });

  it("orders messages that arrive out of order", () => {
    const history = [5, 4].map(createMessage).reduce(addMessage, createRange(1, 3));

    expect(history).toEqual(createRange(1, 5));
  });
});

describe("mergeHistories", () => {
  it("keeps a message that arrived while the update was in flight", () => {
    expect(mergeHistories(createRange(4, 6), createRange(1, 5))).toEqual(createRange(1, 6));
  });

  it("removes a message that the update's range no longer has", () => {
    const update = { ...createRange(1, 3), messages: [3, 1].map(createMessage) };

    expect(mergeHistories(createRange(1, 3), update)).toEqual(update);
  });

  it("keeps only the newer of two disjoint ranges", () => {
    expect(mergeHistories(createRange(1, 3), createRange(5, 6))).toEqual(createRange(5, 6));
    expect(mergeHistories(createRange(5, 6), createRange(1, 3))).toEqual(createRange(5, 6));
  });
});

describe("fetchMissedMessages", () => {
  it("fetches every message after the known sequence", async () => {
    expect(await fetchMissedMessages(createFetchPage(250), 10)).toEqual(createRange(11, 250));
  });

  it("fetches one page when no message is known", async () => {
    expect(await fetchMissedMessages(createFetchPage(250))).toEqual(createRange(221, 250));
  });

  it("stops after 300 missed messages", async () => {
    expect(await fetchMissedMessages(createFetchPage(5_000), 1)).toEqual(createRange(4_671, 5_000));
  });

  it("covers a known newest message that has since been hidden", async () => {
    const update = await fetchMissedMessages(createFetchPage(2), 3);

    expect(mergeHistories(createRange(1, 3), update).messages).toEqual(createRange(1, 2).messages);
  });
});

describe("trimHistory", () => {
  it("keeps the newest page", () => {
    expect(trimHistory(createRange(1, 100))).toEqual(createRange(71, 100));
  });
});
