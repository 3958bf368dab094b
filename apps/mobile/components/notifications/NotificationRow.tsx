import type { Notification } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAge } from "../../hooks/useAge";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { openNotificationLink } from "../../utils/openNotificationLink";
import { formatTimeAgo } from "../../utils/time";
import { Avatar } from "../media/Avatar";
import { CompanyLogo } from "../media/CompanyLogo";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { TOPIC_STYLES } from "./topicStyles";

/** The actor or company with the topic's icon on its corner, or the icon alone. */
function NotificationAvatar({ notification }: { notification: Notification }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const { actor, company, topic } = notification;
  const { icon, tone } = TOPIC_STYLES[topic];
  if (!actor && !company) return <IconTile icon={icon} tone={tone} size={48} />;
  return (
    <View>
      {company && !actor ? (
        <CompanyLogo company={company} size={48} />
      ) : (
        <Avatar member={actor} size={48} />
      )}
      <View style={[styles.topicBadge, { backgroundColor: tones[tone].background }]}>
        <Icon icon={icon} size={12} color={tone} isFilled={topic === "likes"} />
      </View>
    </View>
  );
}

type NotificationRowProps = { notification: Notification; isNew: boolean };

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, excerpt, actor, company, link, createdAt } = notification;
  const age = useAge(createdAt);
  const timeAgo = useAge(createdAt, formatTimeAgo);
  const name = actor?.name ?? company?.name ?? "";
  const leadingName = text.startsWith(name) ? name : "";
  const labelParts = [isNew && t("notifications.new"), text, excerpt, timeAgo];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => openNotificationLink(link)}
      style={styles.row}
    >
      <NotificationAvatar notification={notification} />
      <Column fill style={styles.lines}>
        <Text>
          <Text weight="semibold">{leadingName}</Text>
          {text.slice(leadingName.length)}
          {/* The non-breaking spaces keep the age on the line of the last word. */}
          <Text variant="caption" color="secondary">{`\u00a0·\u00a0${age}`}</Text>
        </Text>
        {excerpt ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {excerpt}
          </Text>
        ) : null}
      </Column>
      {isNew && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { alignSelf: "center", gap: 2 },
  topicBadge: {
    position: "absolute",
    right: -5,
    bottom: -5,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  // In the card's padding beside the avatar, so that it takes no width from the text.
  unreadDot: {
    position: "absolute",
    top: spacing.xxl,
    left: -spacing.md,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
