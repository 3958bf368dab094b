import type { ForumThread } from "@crewgrid/api-client";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAge } from "../../hooks/useAge";
import { formatReplyCount } from "../../utils/forum";
import { collapseWhitespace, joinDetails } from "../../utils/text";
import { CategoryBadge } from "../categories/CategoryBadge";
import { Avatar } from "../media/Avatar";
import { HiddenBanner } from "../states/HiddenBanner";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type ThreadCardProps = { thread: ForumThread; hasCategoryBadge: boolean };

export function ThreadCard({ thread, hasCategoryBadge }: ThreadCardProps): ReactElement {
  const { t } = useTranslation();
  const age = useAge(thread.lastActivityAt);
  return (
    <Card onPress={() => router.push(`/forum/threads/${thread.id}`)} style={styles.card}>
      {thread.hidden && <HiddenBanner />}
      {(hasCategoryBadge || thread.answer) && (
        <Row wrap gap="sm">
          {hasCategoryBadge && <CategoryBadge category={thread.category} />}
          {thread.answer && (
            <Badge tone="success" icon={CircleCheck} label={t("forum.answer.answered")} />
          )}
        </Row>
      )}
      <Column gap="xs">
        <Text variant="heading" numberOfLines={3}>
          {thread.title}
        </Text>
        <Text variant="label" weight="regular" color="secondary" numberOfLines={2}>
          {collapseWhitespace(thread.body)}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <Avatar member={thread.author} size={32} />
        <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.authorName}>
          {thread.author?.name ?? t("common.deletedMember")}
        </Text>
        <Text variant="caption" color="secondary">
          {joinDetails(formatReplyCount(thread.replyCount), age)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  authorName: { flex: 1, minWidth: 80 },
});
