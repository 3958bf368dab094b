import {
  type Comment,
  createComment,
  deleteComment,
  listCommentsOptions,
  updateComment,
  zComment,
  zPost,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { z } from "zod";

import { t } from "../../i18n";
import { createRequiredTextSchema } from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInsertListItem } from "../useInsertListItem";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";

export const MAX_COMMENT_LENGTH = 1_000;

const commentSchema = z.object({
  text: createRequiredTextSchema(MAX_COMMENT_LENGTH, t("posts.comments.required")),
});

type CommentForm = ApiForm<z.infer<typeof commentSchema>>;

/** A new comment is appended to the loaded pages, so a page that loads later can repeat it. */
function deduplicateComments(comments: Comment[]): Comment[] {
  const lastIndexes = new Map(comments.map(({ id }, index) => [id, index]));
  return comments.filter(({ id }, index) => lastIndexes.get(id) === index);
}

export function useCommentsQuery(postId: string): PagedQuery<Comment> {
  const query = usePagedQuery(
    listCommentsOptions({ client: useApiClient(), path: { id: postId } }),
  );
  return query.data
    ? { ...query, data: { ...query.data, items: deduplicateComments(query.data.items) } }
    : query;
}

function useAdjustCommentCount(postId: string): (delta: number) => void {
  const { updateRecord } = useRecordCache(zPost);
  return (delta) =>
    updateRecord(postId, (post) => ({ ...post, commentCount: post.commentCount + delta }));
}

export function useNewCommentForm(
  postId: string,
  onCreated: (comment: Comment) => void,
): CommentForm {
  const client = useApiClient();
  const insertListItem = useInsertListItem();
  const adjustCommentCount = useAdjustCommentCount(postId);
  const path = { id: postId };
  const commentForm: CommentForm = useApiForm({
    schema: commentSchema,
    defaultValues: { text: "" },
    draftKey: `comment:new:${postId}`,
    send: (body, { headers }) => createComment({ client, headers, path, body }),
    onSuccess: ({ data: comment }) => {
      insertListItem(listCommentsOptions({ client, path }), comment, "end");
      adjustCommentCount(1);
      commentForm.form.reset();
      onCreated(comment);
    },
  });
  return commentForm;
}

export function useEditCommentForm({ id, text }: Comment, onSaved: () => void): CommentForm {
  const { updateRecord } = useRecordCache(zComment);
  return useApiForm({
    schema: commentSchema,
    defaultValues: { text },
    draftKey: `comment:${id}`,
    send: (body, { client }) => updateComment({ client, path: { id }, body }),
    onSuccess: ({ data: comment }) => {
      updateRecord(id, () => comment);
      onSaved();
    },
  });
}

export function useDeleteCommentMutation(
  comment: Comment,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zComment);
  const adjustCommentCount = useAdjustCommentCount(comment.postId);
  return useMutation({
    mutationFn: () => deleteComment({ client, path: { id: comment.id } }),
    onSuccess: () => {
      onDeleted();
      removeRecord(comment.id);
      if (!comment.hidden) adjustCommentCount(-1);
    },
  });
}
