import type { Comment } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  MAX_COMMENT_LENGTH,
  useDeleteCommentMutation,
  useEditCommentForm,
} from "../../hooks/posts/commentQueries";
import { showSuccessToast } from "../../utils/toast";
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
      title={t("posts.comments.menuLabels.edit")}
      label={t("posts.comments.label")}
      maxLength={MAX_COMMENT_LENGTH}
      onClose={onClose}
    />
  );
}

export function CommentMenu({ comment }: CommentProps): ReactElement {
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
        labels={t("posts.comments.menuLabels", { returnObjects: true })}
        onEdit={() => setIsEditing(true)}
        deletion={deletion}
      />
      {isEditing && <EditCommentSheet comment={comment} onClose={() => setIsEditing(false)} />}
    </>
  );
}
