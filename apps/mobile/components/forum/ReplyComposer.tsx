import type { ForumReply } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_REPLY_LENGTH, useNewReplyForm } from "../../hooks/forum/replyQueries";
import { ReplyBar } from "../forms/ReplyBar";

type ReplyComposerProps = { threadId: string; onCreated: (reply: ForumReply) => void };

export function ReplyComposer({ threadId, onCreated }: ReplyComposerProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useNewReplyForm(threadId, onCreated);
  return (
    <ReplyBar
      control={form.control}
      name="body"
      label={t("forum.replies.placeholder")}
      sendLabel={t("forum.replies.send")}
      maxLength={MAX_REPLY_LENGTH}
      isSubmitting={isSubmitting}
      onSubmit={submit}
    />
  );
}
