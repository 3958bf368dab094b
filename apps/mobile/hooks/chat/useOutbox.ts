import { randomUUID } from "expo-crypto";

import { createOutbox, OUTBOX_KEY, type PendingMessage, toMessageFrame } from "../../chat/outbox";
import { useAppContext } from "../useAppContext";
import { useCurrentUser } from "../useCurrentUser";
import { useDraft } from "../useDraft";
import { useChatSocket } from "./useChatSocket";

const NO_MESSAGES: PendingMessage[] = [];

type ConversationOutbox = {
  pendingMessages: PendingMessage[];
  sendMessage: (content: Pick<PendingMessage, "text" | "image">) => void;
  retryMessage: (clientMessageId: string) => void;
  removeMessage: (clientMessageId: string) => void;
};

export function useOutbox(conversationId: string): ConversationOutbox {
  const socket = useChatSocket();
  const outbox = createOutbox(useAppContext().stores.drafts, useCurrentUser().id);
  const [allMessages] = useDraft(OUTBOX_KEY, NO_MESSAGES);

  function transmitMessage(id: string): void {
    const message = outbox.listMessages().find(({ clientMessageId }) => clientMessageId === id);
    if (message) socket?.sendFrame(toMessageFrame(message));
  }

  return {
    pendingMessages: allMessages.filter((message) => message.conversationId === conversationId),
    sendMessage: (content) => {
      const clientMessageId = randomUUID();
      const createdAt = new Date().toISOString();
      outbox.addMessage({ ...content, clientMessageId, conversationId, createdAt });
      transmitMessage(clientMessageId);
    },
    retryMessage: (clientMessageId) => {
      outbox.setErrorMessage(clientMessageId, undefined);
      transmitMessage(clientMessageId);
    },
    removeMessage: outbox.removeMessage,
  };
}
