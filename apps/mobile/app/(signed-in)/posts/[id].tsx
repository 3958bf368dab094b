import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { DiscussionScreen } from "../../../components/discussion/DiscussionScreen";
import { CommentComposer } from "../../../components/posts/CommentComposer";
import { CommentRow } from "../../../components/posts/CommentRow";
import { PostCard } from "../../../components/posts/PostCard";
import { SectionHeader } from "../../../components/ui/SectionHeader";
import { useCommentsQuery } from "../../../hooks/posts/commentQueries";
import { usePostQuery } from "../../../hooks/posts/postQueries";
import { useGoBack } from "../../../hooks/useGoBack";

export default function PostScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const postQuery = usePostQuery(id);
  const commentsQuery = useCommentsQuery(id);
  const inputRef = useRef<TextInput>(null);

  return (
    <DiscussionScreen
      title={t("posts.title")}
      topicQuery={postQuery}
      entriesQuery={commentsQuery}
      renderTopic={(post) => (
        <>
          <PostCard
            post={post}
            detail={{ onComment: () => inputRef.current?.focus(), onDeleted: goBack }}
          />
          <SectionHeader title={t("posts.comments.title")} />
        </>
      )}
      renderEntry={(comment) => <CommentRow comment={comment} />}
      renderComposer={(onCreated) => (
        <CommentComposer key={id} postId={id} inputRef={inputRef} onCreated={onCreated} />
      )}
      emptyTitle={t("posts.comments.emptyTitle")}
      emptyMessage={t("posts.comments.emptyMessage")}
    />
  );
}
