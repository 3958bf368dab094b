import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { formatTime } from "../../utils/time";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { MessageBubble, type MessageBubbleProps } from "./MessageBubble";

type MessageStatusProps = Pick<MessageBubbleProps, "item"> & {
  onRetry: () => void;
  onRemove: () => void;
};

function MessageStatus({ item, onRetry, onRemove }: MessageStatusProps): ReactElement {
  const { t } = useTranslation();
  if (item.status !== "failed") {
    return (
      <Text variant="small" color="secondary">
        {t(`chat.message.statuses.${item.status}`, { time: formatTime(item.createdAt) })}
      </Text>
    );
  }
  return (
    <>
      <Text role="alert" variant="caption" color="error" align="right" style={styles.failure}>
        {t("chat.message.notSent", { reason: item.errorMessage ?? "" })}
      </Text>
      <Row gap="sm">
        <Button variant="text" size="small" label={t("common.remove")} onPress={onRemove} />
        <Button variant="outline" size="small" label={t("common.retry")} onPress={onRetry} />
      </Row>
    </>
  );
}

export function MessageRow({
  onRetry,
  onRemove,
  onOpenActions,
  ...bubbleProps
}: Required<MessageBubbleProps> & MessageStatusProps): ReactElement {
  const { t } = useTranslation();
  const [isActive, setIsActive] = useState(false);
  const { item } = bubbleProps;
  const isOwn = item.user._id === "self";
  const hasActions = !isOwn || item.text !== "";

  return (
    <Column
      gap="xs"
      align={isOwn ? "flex-end" : "flex-start"}
      style={{ paddingBottom: item.isLastInGroup ? spacing.md : spacing.xs }}
    >
      <Row
        onPointerEnter={() => setIsActive(true)}
        onPointerLeave={() => setIsActive(false)}
        onFocus={() => setIsActive(true)}
        onBlur={() => setIsActive(false)}
        style={[styles.line, isOwn && styles.ownLine]}
      >
        <MessageBubble {...bubbleProps} onOpenActions={hasActions ? onOpenActions : undefined} />
        {/* A mouse or a keyboard has no long press. */}
        {Platform.OS === "web" && hasActions && (
          <IconButton
            icon={Ellipsis}
            iconSize={18}
            color="secondary"
            label={t("chat.message.options")}
            onPress={onOpenActions}
            style={[styles.actionsButton, !isActive && styles.transparent]}
          />
        )}
      </Row>
      {item.isHidden && <Badge tone="warning" icon={EyeOff} label={t("states.hidden.title")} />}
      {item.isLastInGroup && <MessageStatus item={item} onRetry={onRetry} onRemove={onRemove} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "stretch" },
  ownLine: { flexDirection: "row-reverse" },
  actionsButton: { marginVertical: -spacing.xs },
  transparent: { opacity: 0 },
  failure: { maxWidth: "80%" },
});
