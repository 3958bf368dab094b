import type { Conversation } from "@crewgrid/api-client";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useChatSocket } from "./useChatSocket";

/** While the screen has focus, marks the conversation as read up to `sequence`, if there is one. */
export function useMarkConversationRead(
  { id, unreadCount }: Conversation,
  sequence: number | undefined,
): void {
  const socket = useChatSocket();
  const isFocused = useIsFocused();
  const hasUnread = unreadCount > 0;

  useEffect(() => {
    if (isFocused && hasUnread && sequence) {
      socket?.sendFrame({ type: "read", conversationId: id, sequence });
    }
  }, [hasUnread, id, isFocused, sequence, socket]);
}
