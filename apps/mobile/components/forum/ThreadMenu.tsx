import type { ForumThread } from "@crewgrid/api-client";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteThreadMutation } from "../../hooks/forum/threadQueries";
import { useGoBack } from "../../hooks/useGoBack";
import { useShareLink } from "../../hooks/useShareLink";
import { showSuccessToast } from "../../utils/toast";
import { ContentMenu } from "../moderation/ContentMenu";

export function ThreadMenu({ thread }: { thread: ForumThread }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/community");
  const shareLink = useShareLink();
  const deletion = useDeleteThreadMutation(thread.id, () => {
    showSuccessToast(t("forum.thread.deleted"));
    goBack();
  });
  const path = `/forum/threads/${thread.id}`;
  return (
    <ContentMenu
      targetType="thread"
      targetId={thread.id}
      authorId={thread.authorId}
      labels={t("forum.thread.menuLabels", { returnObjects: true })}
      extraActions={[
        { label: t("forum.thread.share"), icon: Share, onPress: () => shareLink(path) },
      ]}
      onEdit={() => router.push(`${path}/edit`)}
      deletion={deletion}
    />
  );
}
