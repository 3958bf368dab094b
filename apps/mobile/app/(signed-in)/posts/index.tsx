import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { PostList } from "../../../components/posts/PostList";
import { NotFoundState } from "../../../components/states/NotFoundState";
import type { PostFilter } from "../../../hooks/posts/postQueries";

export default function PostsScreen(): ReactElement {
  const { t } = useTranslation();
  const { authorId, projectId } = useLocalSearchParams<PostFilter>();
  return (
    <DetailScreen title={t("posts.list.title")}>
      {authorId || projectId ? (
        <PostList authorId={authorId} projectId={projectId} />
      ) : (
        <NotFoundState />
      )}
    </DetailScreen>
  );
}
