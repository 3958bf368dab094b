import type { ForumReply } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  MAX_REPLY_LENGTH,
  useDeleteReplyMutation,
  useEditReplyForm,
} from "../../hooks/forum/replyQueries";
import { showSuccessToast } from "../../utils/toast";
import { EditTextSheet } from "../forms/EditTextSheet";
import { ContentMenu } from "../moderation/ContentMenu";

type ReplyProps = { reply: ForumReply };

function EditReplySheet({ reply, onClose }: ReplyProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const apiForm = useEditReplyForm(reply, onClose);
  return (
    <EditTextSheet
      apiForm={apiForm}
      name="body"
      title={t("forum.replies.menuLabels.edit")}
      label={t("forum.replies.label")}
      maxLength={MAX_REPLY_LENGTH}
      onClose={onClose}
    />
  );
}

export function ReplyMenu({ reply }: ReplyProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const deletion = useDeleteReplyMutation(reply, () =>
    showSuccessToast(t("forum.replies.deleted")),
  );
  return (
    <>
      <ContentMenu
        targetType="reply"
        targetId={reply.id}
        authorId={reply.authorId}
        labels={t("forum.replies.menuLabels", { returnObjects: true })}
        onEdit={() => setIsEditing(true)}
        deletion={deletion}
      />
      {isEditing && <EditReplySheet reply={reply} onClose={() => setIsEditing(false)} />}
    </>
  );
}
