import type { Notification } from "@crewgrid/api-client";
import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { formatAge, formatTimeAgo } from "../../utils/time";
import { Avatar } from "../media/Avatar";
import { CompanyLogo } from "../media/CompanyLogo";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { TOPIC_STYLES } from "./topicStyles";

/** The actor or company with the topic's icon on its corner, or the icon alone. */
function NotificationPicture({ notification }: { notification: Notification }): ReactElement {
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
      <View style={[styles.topicMark, { backgroundColor: tones[tone].background }]}>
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
  const name = actor?.name ?? company?.name ?? "";
  const leadingName = text.startsWith(name) ? name : "";
  const labelParts = [isNew && t("notifications.new"), text, excerpt, formatTimeAgo(createdAt)];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.push(link as Href)}
      style={styles.row}
    >
      <NotificationPicture notification={notification} />
      <Column fill style={styles.lines}>
        <Text>
          <Text weight="semibold">{leadingName}</Text>
          {text.slice(leadingName.length)}
        </Text>
        {excerpt ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {excerpt}
          </Text>
        ) : null}
        <Text variant="small" color="secondary">
          {formatAge(createdAt)}
        </Text>
      </Column>
      {isNew && <View style={styles.newMark} />}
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
  lines: { gap: 2 },
  topicMark: {
    position: "absolute",
    right: -5,
    bottom: -5,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  newMark: {
    marginTop: 6,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
