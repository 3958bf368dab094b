import type { Conversation } from "@crewgrid/api-client";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { buildThreadItems } from "../../chat/threadItems";
import { useMarkConversationRead } from "../../hooks/chat/useMarkConversationRead";
import type { MessageHistoryState } from "../../hooks/chat/useMessageHistory";
import { useOutbox } from "../../hooks/chat/useOutbox";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { usePlatform } from "../../hooks/usePlatform";
import { PushPrompt } from "../notifications/PushPrompt";
import { EmptyState } from "../states/EmptyState";
import { Column } from "../ui/Stack";
import { MessageOverlays, type Overlay } from "./MessageOverlays";
import { MessageRow } from "./MessageRow";

type ConversationThreadProps = { conversation: Conversation; history: MessageHistoryState };

export function ConversationThread({
  conversation,
  history,
}: ConversationThreadProps): ReactElement {
  const { t } = useTranslation();
  const { MessageList } = usePlatform();
  const userId = useCurrentUser().id;
  const { pendingMessages, retryMessage, removeMessage } = useOutbox(conversation.id);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const { data, dataUpdatedAt } = history.query;
  // Until the first response, the history holds only the preview.
  useMarkConversationRead(conversation, dataUpdatedAt > 0 ? data?.lastSequence : undefined);

  const items = buildThreadItems(data?.messages ?? [], pendingMessages, userId);
  const peerName = conversation.peer?.name ?? t("common.deletedMember");

  if (items.length === 0) {
    return (
      <Column fill justify="center">
        <EmptyState
          isCompact
          icon={MessageCircle}
          title={t("chat.thread.emptyTitle")}
          message={t("chat.thread.emptyMessage", { name: peerName })}
        />
      </Column>
    );
  }
  return (
    <>
      {conversation.canSend && items.some(({ status }) => status === "sent") && (
        <PushPrompt message={t("chat.thread.pushReason", { name: peerName })} variant="bar" />
      )}
      <MessageList
        items={items}
        history={history}
        renderItem={(item) => (
          <MessageRow
            item={item}
            peerName={peerName}
            onOpenActions={() => setOverlay({ name: "actions", item })}
            onOpenImage={() => setOverlay({ name: "image", item })}
            onRetry={() => retryMessage(item._id)}
            onRemove={() => removeMessage(item._id)}
          />
        )}
      />
      <MessageOverlays overlay={overlay} onChange={setOverlay} />
    </>
  );
}
