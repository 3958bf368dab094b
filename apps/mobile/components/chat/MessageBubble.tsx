import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import type { ThreadItem } from "../../chat/threadItems";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { formatTime } from "../../utils/time";
import { calculateAspectRatio } from "../media/calculateAspectRatio";
import { RemoteImage } from "../media/RemoteImage";
import { LinkedText } from "../ui/LinkedText";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

export const BUBBLE_RADIUS = 18;
const ASPECT_RATIO_BOUNDS = { min: 3 / 4, max: 2 };

export type MessageBubbleProps = {
  item: ThreadItem;
  peerName: string;
  onOpenActions?: () => void;
  onOpenImage: () => void;
};

export function MessageBubble({
  item,
  peerName,
  onOpenActions,
  onOpenImage,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, photo } = item;
  const isOwn = item.user._id === "self";
  const tailStyle = item.isLastInGroup && (isOwn ? styles.ownTail : styles.peerTail);

  function formatLabel(content: string): string {
    const sender = isOwn ? t("chat.message.you") : peerName;
    return t("chat.message.label", { sender, time: formatTime(item.createdAt), content });
  }

  return (
    <Column gap="xs" align={isOwn ? "flex-end" : "flex-start"} style={styles.container}>
      {photo && (
        <RemoteImage
          image={photo}
          label={formatLabel(t("chat.photo"))}
          onPress={onOpenImage}
          onLongPress={onOpenActions}
          style={[
            styles.image,
            { aspectRatio: calculateAspectRatio(photo, ASPECT_RATIO_BOUNDS) },
            !text && tailStyle,
          ]}
        />
      )}
      {(text !== "" || !photo) && (
        // Not a button, because the text can contain links.
        <Pressable
          role="group"
          aria-label={formatLabel(text || t("chat.message.photoRemoved"))}
          accessibilityActions={[{ name: "longpress", label: t("chat.message.options") }]}
          onAccessibilityAction={onOpenActions}
          onLongPress={onOpenActions}
          style={({ pressed }) => [
            styles.bubble,
            isOwn && styles.ownBubble,
            tailStyle,
            pressed && styles.pressed,
          ]}
        >
          {text ? (
            <LinkedText text={text} color={isOwn ? "onPrimary" : "default"} />
          ) : (
            <Text color="secondary">{t("chat.message.photoRemoved")}</Text>
          )}
        </Pressable>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  container: { maxWidth: "80%" },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.card,
    cursor: "auto",
  },
  ownBubble: { backgroundColor: colors.primary },
  pressed: { opacity: 0.85 },
  image: { width: 250, maxWidth: "100%", borderRadius: BUBBLE_RADIUS },
  ownTail: { borderBottomRightRadius: radius.sm },
  peerTail: { borderBottomLeftRadius: radius.sm },
}));
