import type { Conversation } from "@crewgrid/api-client";
import { router } from "expo-router";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMessageDraft } from "../../hooks/chat/useMessageComposer";
import { useOutbox } from "../../hooks/chat/useOutbox";
import { useAge } from "../../hooks/useAge";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { spacing } from "../../theme/tokens";
import { collapseWhitespace } from "../../utils/text";
import { formatTimeAgo } from "../../utils/time";
import { Avatar } from "../media/Avatar";
import { CountBadge } from "../ui/CountBadge";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const PREFIX_COLORS = {
  failed: "error",
  sending: "warning",
  draft: "primary",
  own: "secondary",
} as const;

type Preview = { prefix?: keyof typeof PREFIX_COLORS; text: string };

/** An unread message takes precedence over the member's own unsent text. */
function usePreview({ id, lastMessage, unreadCount }: Conversation): Preview {
  const userId = useCurrentUser().id;
  const [draft] = useMessageDraft(id);
  const { pendingMessages } = useOutbox(id);
  if (unreadCount === 0) {
    const failedMessage = pendingMessages.find((message) => message.errorMessage);
    const sendingMessage = pendingMessages.at(-1);
    if (failedMessage) return { prefix: "failed", text: failedMessage.text };
    if (sendingMessage) return { prefix: "sending", text: sendingMessage.text };
    if (draft.trim()) return { prefix: "draft", text: draft.trim() };
  }
  return {
    prefix: lastMessage?.senderId === userId ? "own" : undefined,
    text: lastMessage?.text ?? "",
  };
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { id, peer, lastMessage, unreadCount } = conversation;
  const { prefix, text } = usePreview(conversation);
  const age = useAge(lastMessage?.createdAt ?? null);
  const timeAgo = useAge(lastMessage?.createdAt ?? null, formatTimeAgo);
  const name = peer?.name ?? t("common.deletedMember");
  const prefixText = prefix ? t(`chat.list.prefixes.${prefix}`) : "";
  const previewText = collapseWhitespace(text) || t("chat.photo");
  const isUnread = unreadCount > 0;
  const labelParts = [
    t("chat.list.conversationWith", { name }),
    isUnread && t("chat.list.unreadCount", { count: unreadCount }),
    timeAgo,
    prefixText + previewText,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      accessibilityHint={t("chat.list.openHint")}
      onPress={() => router.push(`/messages/${id}`)}
      style={styles.row}
    >
      <Avatar member={peer} size={48} />
      <Column fill style={styles.lines}>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {age}
          </Text>
        </Row>
        <Row gap="xs">
          {text === "" && <Icon icon={ImageIcon} size={16} color="secondary" />}
          <Text
            variant="label"
            weight={isUnread ? "medium" : "regular"}
            color={isUnread ? "default" : "secondary"}
            numberOfLines={1}
            style={styles.fill}
          >
            {prefix && (
              <Text variant="label" weight="regular" color={PREFIX_COLORS[prefix]}>
                {prefixText}
              </Text>
            )}
            {previewText}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { gap: 2 },
  fill: { flex: 1 },
});
