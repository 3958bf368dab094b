import type { Comment } from "@crewgrid/api-client";
import type { FlashListRef } from "@shopify/flash-list";
import { useLocalSearchParams } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { isUnavailableError } from "../../../api/errors";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { CommentComposer } from "../../../components/posts/CommentComposer";
import { CommentRow } from "../../../components/posts/CommentRow";
import { PostCard } from "../../../components/posts/PostCard";
import { RowsSkeleton } from "../../../components/skeletons/RowsSkeleton";
import { EmptyState } from "../../../components/states/EmptyState";
import { PagedList } from "../../../components/states/PagedList";
import { QueryView } from "../../../components/states/QueryView";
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
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [sentCommentCount, setSentCommentCount] = useState(0);
  const canComment = postQuery.data !== undefined && !isUnavailableError(postQuery.error);

  useEffect(() => {
    if (sentCommentCount > 0) listRef.current?.scrollToEnd({ animated: true });
  }, [sentCommentCount]);

  return (
    <DetailScreen
      title={t("posts.title")}
      footer={
        canComment && (
          <CommentComposer
            key={id}
            postId={id}
            inputRef={inputRef}
            onCreated={() => setSentCommentCount((count) => count + 1)}
          />
        )
      }
    >
      <QueryView query={postQuery}>
        {(post) => (
          <PagedList
            listRef={listRef}
            query={commentsQuery}
            variant="rows"
            hasCompactStates
            header={
              <>
                <PostCard
                  post={post}
                  detail={{ onComment: () => inputRef.current?.focus(), onDeleted: goBack }}
                />
                <SectionHeader title={t("posts.comments.title")} />
              </>
            }
            getKey={(comment) => comment.id}
            renderItem={(comment) => <CommentRow comment={comment} />}
            skeleton={<RowsSkeleton count={3} />}
            emptyState={
              <EmptyState
                isCompact
                icon={MessageCircle}
                title={t("posts.comments.emptyTitle")}
                message={t("posts.comments.emptyMessage")}
              />
            }
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
