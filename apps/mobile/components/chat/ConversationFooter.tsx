import type { Conversation } from "@crewgrid/api-client";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useChatSocket } from "../../hooks/chat/useChatSocket";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useTheme } from "../../theme/useTheme";
import { OfflineNotice } from "../states/OfflineNotice";
import { Banner } from "../ui/Banner";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { MessageComposer } from "./MessageComposer";

function ConnectionStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  const socket = useChatSocket();
  if (!isOnline) return <OfflineNotice message={t("chat.composer.offline")} />;
  if (socket) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center">
      <ActivityIndicator aria-hidden size="small" color={tones.warning.foreground} />
      <Text variant="caption" weight="medium" color="warning">
        {t("chat.composer.reconnecting")}
      </Text>
    </Row>
  );
}

/** The composer, or the reason why the member cannot write. */
export function ConversationFooter({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { id, peer, canSend, peerCanSend } = conversation;
  if (!peer) return <Banner tone="neutral" message={t("chat.composer.peerDeleted")} />;

  const { name, userId } = peer;
  const profileAction = {
    label: t("chat.thread.viewProfile"),
    onPress: () => router.push(`/members/${userId}`),
  };
  if (!canSend) {
    const message = t("chat.composer.connectionsOnly", { name });
    return <Banner tone="neutral" icon={Lock} message={message} action={profileAction} />;
  }
  return (
    <>
      {!peerCanSend && (
        <Banner message={t("chat.composer.peerCannotReply", { name })} action={profileAction} />
      )}
      <ConnectionStatus />
      <MessageComposer conversationId={id} />
    </>
  );
}
