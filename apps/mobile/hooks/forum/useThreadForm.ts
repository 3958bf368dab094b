import {
  type Category,
  createThread,
  type ForumThread,
  getThreadQueryKey,
  updateThread,
  zForumThread,
} from "@crewgrid/api-client";
import { useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { t } from "../../i18n";
import {
  categorySchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  createRequiredTextSchema,
} from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { useRecordCache } from "../useRecordCache";

const threadSchema = z.object({
  category: categorySchema,
  title: createRequiredTextSchema(MAX_NAME_LENGTH, t("forum.editor.titleRequired")),
  body: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH, t("forum.editor.bodyRequired")),
});

/** The thread to edit, or the category that a new thread starts in. */
export type ThreadSource = { thread?: ForumThread; category?: Category };

export function useThreadForm(
  { thread, category }: ThreadSource,
  onSaved: (thread: ForumThread) => void,
): ApiForm<z.input<typeof threadSchema>, z.output<typeof threadSchema>> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { updateRecord } = useRecordCache(zForumThread);
  const invalidateQueries = useInvalidateQueries();
  return useApiForm({
    schema: threadSchema,
    defaultValues: {
      category: thread?.category ?? category ?? null,
      title: thread?.title ?? "",
      body: thread?.body ?? "",
    },
    draftKey: `thread:${thread?.id ?? "new"}`,
    send: async (body, { headers }) =>
      thread
        ? updateThread({ client, path: { id: thread.id }, body })
        : createThread({ client, headers, body }),
    onSuccess: ({ data: savedThread }) => {
      const { id } = savedThread;
      queryClient.setQueryData(getThreadQueryKey({ client, path: { id } }), savedThread);
      updateRecord(id, () => savedThread);
      invalidateQueries("listThreads", "listForumCategories");
      onSaved(savedThread);
    },
  });
}
