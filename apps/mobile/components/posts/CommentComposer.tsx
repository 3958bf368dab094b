import type { Comment } from "@crewgrid/api-client";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { MAX_COMMENT_LENGTH, useNewCommentForm } from "../../hooks/posts/commentQueries";
import { ReplyBar } from "../forms/ReplyBar";

type CommentComposerProps = {
  postId: string;
  inputRef: Ref<TextInput>;
  onCreated: (comment: Comment) => void;
};

export function CommentComposer({
  postId,
  inputRef,
  onCreated,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useNewCommentForm(postId, onCreated);
  return (
    <ReplyBar
      control={form.control}
      name="text"
      label={t("posts.comments.placeholder")}
      sendLabel={t("posts.comments.send")}
      maxLength={MAX_COMMENT_LENGTH}
      inputRef={inputRef}
      isSubmitting={isSubmitting}
      onSubmit={submit}
    />
  );
}
