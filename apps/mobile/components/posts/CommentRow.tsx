import type { Comment } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  MAX_COMMENT_LENGTH,
  useDeleteCommentMutation,
  useEditCommentForm,
} from "../../hooks/posts/commentQueries";
import { showSuccessToast } from "../../utils/toast";
import { DiscussionRow } from "../discussion/DiscussionRow";
import { EditTextSheet } from "../forms/EditTextSheet";
import { ContentMenu } from "../moderation/ContentMenu";

type CommentProps = { comment: Comment };

function EditCommentSheet({
  comment,
  onClose,
}: CommentProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const apiForm = useEditCommentForm(comment, onClose);
  return (
    <EditTextSheet
      apiForm={apiForm}
      name="text"
      title={t("posts.comments.edit")}
      label={t("posts.comments.label")}
      maxLength={MAX_COMMENT_LENGTH}
      onClose={onClose}
    />
  );
}

function CommentMenu({ comment }: CommentProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const deletion = useDeleteCommentMutation(comment, () =>
    showSuccessToast(t("posts.comments.deleted")),
  );
  return (
    <>
      <ContentMenu
        targetType="comment"
        targetId={comment.id}
        authorId={comment.authorId}
        labels={{
          menu: t("posts.comments.options"),
          edit: t("posts.comments.edit"),
          delete: t("posts.comments.delete"),
          deleteTitle: t("posts.comments.deleteTitle"),
          deleteMessage: t("posts.comments.deleteMessage"),
        }}
        onEdit={() => setIsEditing(true)}
        deletion={deletion}
      />
      {isEditing && <EditCommentSheet comment={comment} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function CommentRow({ comment }: CommentProps): ReactElement {
  return (
    <DiscussionRow
      entry={comment}
      text={comment.text}
      menu={<CommentMenu key={comment.id} comment={comment} />}
    />
  );
}
