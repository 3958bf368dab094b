import { router } from "expo-router";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PostFilter } from "../../hooks/posts/postQueries";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { EmptyState } from "../states/EmptyState";

export function NoPostsState({
  authorId,
  projectId,
  isCompact,
}: PostFilter & { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOwnList = useCurrentUser().id === authorId;
  const authorMessage = t(isOwnList ? "posts.list.emptyOwn" : "posts.list.emptyAuthor");
  const writeAction = {
    label: t("posts.list.write"),
    onPress: (): void => router.push("/posts/new"),
  };
  return (
    <EmptyState
      isCompact={isCompact}
      icon={SquarePen}
      title={t("posts.list.emptyTitle")}
      message={projectId ? t("posts.list.emptyProject") : authorMessage}
      action={isOwnList ? writeAction : undefined}
    />
  );
}
