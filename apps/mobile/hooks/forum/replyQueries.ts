import {
  createReply,
  deleteReply,
  type ForumReply,
  updateReply,
  zForumReply,
  zForumThread,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { z } from "zod";

import { t } from "../../i18n";
import { createRequiredTextSchema } from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { useRecordCache } from "../useRecordCache";

export const MAX_REPLY_LENGTH = 10_000;

const replySchema = z.object({
  body: createRequiredTextSchema(MAX_REPLY_LENGTH, t("forum.replies.required")),
});

type ReplyForm = ApiForm<z.infer<typeof replySchema>>;

export function useNewReplyForm(
  threadId: string,
  onCreated: (reply: ForumReply) => void,
): ReplyForm {
  const { updateRecord } = useRecordCache(zForumThread);
  const invalidateQueries = useInvalidateQueries();
  const replyForm: ReplyForm = useApiForm({
    schema: replySchema,
    defaultValues: { body: "" },
    draftKey: `reply:new:${threadId}`,
    send: (body, request) => createReply({ ...request, path: { id: threadId }, body }),
    onSuccess: ({ data: reply }) => {
      updateRecord(threadId, (thread) => ({ ...thread, replyCount: thread.replyCount + 1 }));
      invalidateQueries("listThreads", "listForumCategories");
      replyForm.form.reset();
      onCreated(reply);
    },
  });
  return replyForm;
}

export function useEditReplyForm(reply: ForumReply, onSaved: () => void): ReplyForm {
  const { updateRecord } = useRecordCache(zForumReply);
  return useApiForm({
    schema: replySchema,
    defaultValues: { body: reply.body },
    draftKey: `reply:${reply.id}`,
    send: (body, { client }) => updateReply({ client, path: { id: reply.id }, body }),
    onSuccess: ({ data: savedReply }) => {
      updateRecord(reply.id, () => savedReply);
      onSaved();
    },
  });
}

export function useDeleteReplyMutation(
  reply: ForumReply,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const replyCache = useRecordCache(zForumReply);
  const threadCache = useRecordCache(zForumThread);
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => deleteReply({ client, path: { id: reply.id } }),
    onSuccess: () => {
      onDeleted();
      replyCache.removeRecord(reply.id);
      threadCache.updateRecord(reply.threadId, (thread) => ({
        ...thread,
        replyCount: thread.replyCount - (reply.hidden ? 0 : 1),
        answer: thread.answer?.id === reply.id ? null : thread.answer,
      }));
      invalidateQueries("listThreads", "listForumCategories");
    },
  });
}
