import type { ClientFrame, Upload } from "@crewgrid/api-client";

import type { AccountValuesStore } from "../stores/accountValues";

/** The outbox is stored with the drafts, so that it survives a restart and an expired session. */
export const OUTBOX_KEY = "chat:outbox";

/** A message that the server has not acknowledged. */
export type PendingMessage = {
  clientMessageId: string;
  conversationId: string;
  text: string;
  image?: Upload;
  createdAt: string;
  /** The server's refusal. A message without one is sent again on every reconnection. */
  errorMessage?: string;
};

export type Outbox = {
  listMessages: () => PendingMessage[];
  addMessage: (message: PendingMessage) => void;
  setErrorMessage: (clientMessageId: string, errorMessage: string | undefined) => void;
  removeMessage: (clientMessageId: string) => void;
};

export function toMessageFrame(message: PendingMessage): ClientFrame {
  const { clientMessageId, conversationId, text, image } = message;
  return { type: "message", clientMessageId, conversationId, text, imageUrl: image?.url };
}

export function createOutbox(drafts: AccountValuesStore, userId: string): Outbox {
  function listMessages(): PendingMessage[] {
    return (drafts.getState().valuesByUserId[userId]?.[OUTBOX_KEY] ?? []) as PendingMessage[];
  }

  function storeMessages(messages: PendingMessage[]): void {
    drafts.getState().setValue(userId, OUTBOX_KEY, messages.length > 0 ? messages : undefined);
  }

  return {
    listMessages,
    addMessage: (message) => storeMessages([...listMessages(), message]),
    setErrorMessage: (id, errorMessage) =>
      storeMessages(
        listMessages().map((message) =>
          message.clientMessageId === id ? { ...message, errorMessage } : message,
        ),
      ),
    removeMessage: (id) =>
      storeMessages(listMessages().filter((message) => message.clientMessageId !== id)),
  };
}
