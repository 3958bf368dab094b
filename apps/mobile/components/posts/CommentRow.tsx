import type { Comment } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  MAX_COMMENT_LENGTH,
  useDeleteCommentMutation,
  useEditCommentForm,
} from "../../hooks/posts/commentQueries";
import { spacing } from "../../theme/tokens";
import { showSuccessToast } from "../../utils/toast";
import { SubmitButton } from "../forms/SubmitButton";
import { TextField } from "../forms/TextField";
import { AuthorLine } from "../members/AuthorLine";
import { ContentMenu } from "../moderation/ContentMenu";
import { HiddenBanner } from "../states/HiddenBanner";
import { LinkedText } from "../ui/LinkedText";
import { Sheet } from "../ui/Sheet";
import { Column } from "../ui/Stack";

const AVATAR_SIZE = 32;

type CommentProps = { comment: Comment };

function EditCommentSheet({
  comment,
  onClose,
}: CommentProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useEditCommentForm(comment, onClose);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("posts.comments.edit")}
      footer={<SubmitButton label={t("common.save")} isLoading={isSubmitting} onPress={submit} />}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t("posts.comments.label")}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </Sheet>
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
    <Column gap="sm" style={styles.row}>
      {comment.hidden && <HiddenBanner />}
      <AuthorLine
        author={comment.author}
        createdAt={comment.createdAt}
        isEdited={comment.editedAt !== null}
        avatarSize={AVATAR_SIZE}
        menu={<CommentMenu key={comment.id} comment={comment} />}
      />
      <LinkedText selectable text={comment.text} style={styles.text} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { marginLeft: AVATAR_SIZE + spacing.md },
});
