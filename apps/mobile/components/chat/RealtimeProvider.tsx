import type { ReactElement, ReactNode } from "react";

import { ChatSocketContext, useChatSession } from "../../hooks/chat/useChatSocket";
import { usePushNavigation } from "../../hooks/notifications/usePushNavigation";
import { usePushRegistration } from "../../hooks/notifications/usePushRegistration";

/** Owns the signed-in account's socket and push registration. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const socket = useChatSession();
  usePushRegistration();
  usePushNavigation();
  return <ChatSocketContext value={socket}>{children}</ChatSocketContext>;
}
