import type { Post } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLikeMutation } from "../../hooks/posts/postQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useShareLink } from "../../hooks/useShareLink";
import { sizes, spacing } from "../../theme/tokens";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { CATEGORY_STYLES, getCategoryName } from "../../utils/categories";
import { formatCount } from "../../utils/counts";
import { showErrorToast } from "../../utils/toast";
import { CategoryBadge } from "../categories/CategoryBadge";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type PostActionProps = {
  icon: LucideIcon;
  label: string;
  count?: number;
  isLiked?: boolean;
  onPress: () => void;
};

function PostAction({ icon, label, count = 0, isLiked, onPress }: PostActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon icon={icon} color={isLiked ? "like" : "secondary"} isFilled={isLiked} />
      {count > 0 && (
        <Text variant="caption" weight="medium" color="secondary">
          {formatCount(count)}
        </Text>
      )}
    </Touchable>
  );
}

type PostActionsProps = { post: Post; onComment: () => void };

export function PostActions({ post, onComment }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareLink = useShareLink();
  const isNarrowWindow = useIsNarrowWindow();
  const likeMutation = useLikeMutation(post.id);

  function toggleLike(): void {
    if (isOnline) likeMutation.mutate(!post.liked);
    else showErrorToast(t("states.offline.writeDisabled"));
  }

  return (
    <Row style={styles.row}>
      <PostAction
        icon={Heart}
        label={t(post.liked ? "posts.unlike" : "posts.like", { count: post.likeCount })}
        count={post.likeCount}
        isLiked={post.liked}
        onPress={toggleLike}
      />
      <PostAction
        icon={MessageCircle}
        label={t("posts.commentCount", { count: post.commentCount })}
        count={post.commentCount}
        onPress={onComment}
      />
      <PostAction
        icon={Share}
        label={t("common.share")}
        onPress={() => shareLink(`/posts/${post.id}`)}
      />
      <Row fill justify="flex-end">
        {isNarrowWindow ? (
          <View accessible role="img" aria-label={getCategoryName(post.category)}>
            <IconTile size={28} {...CATEGORY_STYLES[post.category]} />
          </View>
        ) : (
          <CategoryBadge category={post.category} />
        )}
      </Row>
    </Row>
  );
}

// The negative margins align the icons, not their larger touch targets, with the card's content.
const styles = StyleSheet.create({
  row: { marginLeft: -spacing.sm, marginVertical: -10 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
