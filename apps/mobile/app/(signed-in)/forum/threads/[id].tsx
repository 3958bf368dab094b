import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscussionScreen } from "../../../../components/discussion/DiscussionScreen";
import { RepliesHeader } from "../../../../components/forum/RepliesHeader";
import { ReplyComposer } from "../../../../components/forum/ReplyComposer";
import { ReplyRow } from "../../../../components/forum/ReplyRow";
import { ThreadHeader } from "../../../../components/forum/ThreadHeader";
import { useThreadQuery } from "../../../../hooks/forum/threadQueries";
import { useReplyList } from "../../../../hooks/forum/useReplyList";
import { useCurrentUser } from "../../../../hooks/useCurrentUser";

export default function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const threadQuery = useThreadQuery(id);
  const { repliesQuery, isNewestFirst, reverseOrder, insertReply } = useReplyList(id);
  const isAuthor = useCurrentUser().id === threadQuery.data?.authorId;

  return (
    <DiscussionScreen
      title={t("forum.thread.title")}
      topicQuery={threadQuery}
      entriesQuery={repliesQuery}
      renderTopic={(thread) => (
        <>
          <ThreadHeader thread={thread} />
          <RepliesHeader
            replyCount={thread.replyCount}
            isNewestFirst={isNewestFirst}
            onReverse={reverseOrder}
          />
        </>
      )}
      renderEntry={(reply, thread) => <ReplyRow reply={reply} thread={thread} />}
      renderComposer={(scrollToReply) => (
        <ReplyComposer
          key={id}
          threadId={id}
          onCreated={(reply) => {
            insertReply(reply);
            scrollToReply(reply);
          }}
        />
      )}
      emptyTitle={t("forum.replies.emptyTitle")}
      emptyMessage={t(isAuthor ? "forum.replies.emptyOwnMessage" : "forum.replies.emptyMessage")}
    />
  );
}
