import type { ChatMessage } from "@crewgrid/api-client";

import { buildThreadItems } from "../threadItems";

function createMessage(senderId: string, time: string, clientMessageId: string | null = null) {
  return { id: time, senderId, clientMessageId, createdAt: `2027-01-08T${time}:00` } as ChatMessage;
}

function createPendingMessage(clientMessageId: string) {
  return { clientMessageId, conversationId: "", text: "", createdAt: "2027-01-08T12:00:00" };
}

function listGroupEnds(messages: ChatMessage[]) {
  return buildThreadItems(messages, [], "me").map((item) => item.isLastInGroup);
}

describe("buildThreadItems", () => {
  it("groups consecutive messages of one sender", () => {
    const messages = [
      createMessage("me", "09:02"),
      createMessage("me", "09:01"),
      createMessage("peer", "09:00"),
    ];

    expect(listGroupEnds(messages)).toEqual([true, false, true]);
  });

  it("ends a group after an interval of more than five minutes", () => {
    expect(listGroupEnds([createMessage("me", "09:06"), createMessage("me", "09:00")])).toEqual([
      true,
      true,
    ]);
  });

  it("lists an acknowledged message once, below the pending ones", () => {
    const pendingMessages = ["first", "second", "third"].map(createPendingMessage);

    const items = buildThreadItems([createMessage("me", "12:00", "first")], pendingMessages, "me");

    expect(items.map((item) => [item._id, item.status])).toEqual([
      ["third", "sending"],
      ["second", "sending"],
      ["first", "sent"],
    ]);
  });
});
