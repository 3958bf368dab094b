import type { ChatMessage, Image, Upload } from "@crewgrid/api-client";
import { isSameDay } from "date-fns/isSameDay";

import type { PendingMessage } from "./outbox";

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

/** A stored or pending message. `_id`, `text`, `createdAt` and `user` are GiftedChat's fields. */
export type ThreadItem = {
  /** For an own message its `clientMessageId`, so that the acknowledgement keeps its row. */
  _id: string;
  text: string;
  createdAt: number;
  user: { _id: "self" | "peer" };
  photo: Image | Upload | null;
  status: "received" | "sending" | "sent" | "failed";
  isLastInGroup?: boolean;
  messageId?: string;
  isHidden?: boolean;
  errorMessage?: string;
};

function convertStoredMessage(message: ChatMessage, userId: string): ThreadItem {
  const isOwn = message.senderId === userId;
  return {
    _id: (isOwn && message.clientMessageId) || message.id,
    text: message.text,
    createdAt: Date.parse(message.createdAt),
    user: { _id: isOwn ? "self" : "peer" },
    photo: message.image,
    status: isOwn ? "sent" : "received",
    messageId: message.id,
    isHidden: message.hidden,
  };
}

function convertPendingMessage(message: PendingMessage): ThreadItem {
  return {
    _id: message.clientMessageId,
    text: message.text,
    createdAt: Date.parse(message.createdAt),
    user: { _id: "self" },
    photo: message.image ?? null,
    status: message.errorMessage ? "failed" : "sending",
    errorMessage: message.errorMessage,
  };
}

function isGroupedWith(item: ThreadItem, nextItem: ThreadItem | undefined): boolean {
  return (
    item.status === nextItem?.status &&
    item.status !== "failed" &&
    nextItem.createdAt - item.createdAt <= MAX_GROUP_INTERVAL_MS &&
    isSameDay(item.createdAt, nextItem.createdAt)
  );
}

/** Returns the newest first. `messages` is newest first and `pendingMessages` oldest first. */
export function buildThreadItems(
  messages: ChatMessage[],
  pendingMessages: PendingMessage[],
  userId: string,
): ThreadItem[] {
  const storedItems = messages.map((message) => convertStoredMessage(message, userId));
  const pendingItems = pendingMessages
    .map(convertPendingMessage)
    .filter(({ _id }) => !storedItems.some((storedItem) => storedItem._id === _id));
  return [...pendingItems.reverse(), ...storedItems].map((item, index, items) => ({
    ...item,
    isLastInGroup: !isGroupedWith(item, items[index - 1]),
  }));
}
