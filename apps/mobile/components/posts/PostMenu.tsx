import type { Post } from "@crewgrid/api-client";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDeletePostMutation } from "../../hooks/posts/postQueries";
import { useShareLink } from "../../hooks/useShareLink";
import { showSuccessToast } from "../../utils/toast";
import { ContentMenu } from "../moderation/ContentMenu";

type PostMenuProps = { post: Post; onDeleted?: () => void };

export function PostMenu({ post, onDeleted }: PostMenuProps): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const deletion = useDeletePostMutation(post.id, () => {
    showSuccessToast(t("posts.deleted"));
    onDeleted?.();
  });
  return (
    <ContentMenu
      targetType="post"
      targetId={post.id}
      authorId={post.authorId}
      labels={t("posts.menuLabels", { returnObjects: true })}
      extraActions={[
        { label: t("posts.share"), icon: Share, onPress: () => shareLink(`/posts/${post.id}`) },
      ]}
      onEdit={() => router.push(`/posts/${post.id}/edit`)}
      deletion={deletion}
    />
  );
}
