import { useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";

import type { ChatSocket } from "../../chat/ChatSocket";
import { createOutbox } from "../../chat/outbox";
import { startChatSession } from "../../chat/startChatSession";
import { useAccessToken } from "../useAccessToken";
import { useAppContext } from "../useAppContext";
import { useCurrentUser } from "../useCurrentUser";

export const ChatSocketContext = createContext<ChatSocket | null>(null);

/** Returns the account's socket, or null while it is not open. */
export function useChatSocket(): ChatSocket | null {
  return useContext(ChatSocketContext);
}

/** Runs the chat session, and returns the value for `ChatSocketContext`. */
export function useChatSession(): ChatSocket | null {
  const { services, stores } = useAppContext();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const accessToken = useAccessToken();
  const userId = useCurrentUser().id;
  const [socket, setSocket] = useState<ChatSocket | null>(null);

  useEffect(() => {
    if (isRestoringCache) return;
    const url = `${services.apiUrl.replace(/^http/, "ws")}/ws?token=${accessToken}`;
    return startChatSession({
      userId,
      queryClient,
      outbox: createOutbox(stores.drafts, userId),
      createWebSocket: () => services.createWebSocket(url),
      onSocketChange: setSocket,
    });
  }, [accessToken, isRestoringCache, queryClient, services, stores, userId]);

  return socket;
}
