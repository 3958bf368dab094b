import type { ForumReply, ForumThread } from "@crewgrid/api-client";
import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSetAnswerMutation } from "../../hooks/forum/threadQueries";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useIsOnline } from "../../hooks/useIsOnline";
import { DiscussionRow } from "../discussion/DiscussionRow";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";
import { ReplyMenu } from "./ReplyMenu";

type AnswerButtonProps = { reply: ForumReply; isAnswer: boolean };

function AnswerButton({ reply, isAnswer }: AnswerButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const answerMutation = useSetAnswerMutation(reply.threadId);
  return (
    <Button
      variant="text"
      size="small"
      icon={isAnswer ? undefined : Check}
      label={t(isAnswer ? "forum.answer.unmark" : "forum.answer.mark")}
      isLoading={answerMutation.isPending}
      isDisabled={!isOnline}
      onPress={() => answerMutation.mutate(isAnswer ? null : reply.id)}
      // The touch target is taller than the badge beside it.
      style={{ marginVertical: -10 }}
    />
  );
}

type ReplyRowProps = { reply: ForumReply; thread: ForumThread };

export function ReplyRow({ reply, thread }: ReplyRowProps): ReactElement {
  const { t } = useTranslation();
  const isThreadAuthor = useCurrentUser().id === thread.authorId;
  const isAnswer = thread.answer?.id === reply.id;
  // The keys stop a recycled list cell from passing a pending write on to its next reply.
  return (
    <DiscussionRow
      entry={reply}
      text={reply.body}
      menu={<ReplyMenu key={reply.id} reply={reply} />}
    >
      {(isAnswer || isThreadAuthor) && (
        <Row gap="md">
          {isAnswer && <Badge tone="success" icon={CircleCheck} label={t("forum.answer.badge")} />}
          {isThreadAuthor && <AnswerButton key={reply.id} reply={reply} isAnswer={isAnswer} />}
        </Row>
      )}
    </DiscussionRow>
  );
}
