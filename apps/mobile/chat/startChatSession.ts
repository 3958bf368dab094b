import type { ServerFrame } from "@crewgrid/api-client";
import {
  focusManager,
  notifyManager,
  onlineManager,
  type QueryClient,
} from "@tanstack/react-query";

import type { Unsubscribe } from "../platform/PlatformServices";
import { ChatSocket } from "./ChatSocket";
import { applyFrameToCache, refreshLiveQueries } from "./liveQueries";
import { type Outbox, toMessageFrame } from "./outbox";

type ChatSessionOptions = {
  userId: string;
  queryClient: QueryClient;
  outbox: Outbox;
  createWebSocket: () => WebSocket;
  /** Receives the socket when it opens, and null when it closes. */
  onSocketChange: (socket: ChatSocket | null) => void;
};

/** Keeps one account's socket open, and its cache and outbox current, until the result is called. */
export function startChatSession({
  userId,
  queryClient,
  outbox,
  createWebSocket,
  onSocketChange,
}: ChatSessionOptions): Unsubscribe {
  const socket = new ChatSocket({
    createWebSocket,
    onOpen: handleOpen,
    onFrame: handleFrame,
    onClose: () => onSocketChange(null),
    // Only a 401 ends the session.
    onTokenRevoked: () => void queryClient.invalidateQueries({ queryKey: [{ _id: "getMe" }] }),
  });

  function handleOpen(): void {
    onSocketChange(socket);
    refreshLiveQueries(queryClient);
    for (const message of outbox.listMessages()) {
      if (!message.errorMessage) socket.sendFrame(toMessageFrame(message));
    }
  }

  function handleFrame(frame: ServerFrame): void {
    applyFrameToCache(queryClient, frame);
    if (frame.type === "resync") {
      refreshLiveQueries(queryClient);
    } else if (frame.type === "error" && frame.clientMessageId) {
      outbox.setErrorMessage(frame.clientMessageId, frame.message);
    } else if (frame.type === "message" && frame.senderId === userId && frame.clientMessageId) {
      const { clientMessageId } = frame;
      // Scheduled after the cache's listeners, so that no render lacks both copies of the message.
      notifyManager.schedule(() => outbox.removeMessage(clientMessageId));
    }
  }

  // The socket closes in the background, because the server pushes only to a member who has none.
  function updateConnection(): void {
    if (onlineManager.isOnline() && focusManager.isFocused()) socket.connect();
    else socket.disconnect();
  }

  const unsubscribeFromConnectivity = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromFocus();
    socket.disconnect();
  };
}
