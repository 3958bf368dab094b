import {
  type Category,
  deleteThread,
  type ForumCategory,
  type ForumThread,
  getThreadOptions,
  listForumCategoriesOptions,
  listThreadsOptions,
  setThreadAnswer,
  zForumThread,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";
import { useRecordQuery } from "../useRecordQuery";

export type ThreadFilter = { q: string; category?: Category };

export function useForumCategoriesQuery(): PagedQuery<ForumCategory> {
  return usePagedQuery(listForumCategoriesOptions({ client: useApiClient() }));
}

export function useThreadsQuery(filter: ThreadFilter): PagedQuery<ForumThread> {
  return usePagedQuery(listThreadsOptions({ client: useApiClient(), query: filter }));
}

export function useThreadQuery(id: string): UseQueryResult<ForumThread> {
  return useRecordQuery(
    getThreadOptions({ client: useApiClient(), path: { id } }),
    zForumThread,
    id,
  );
}

export function useDeleteThreadMutation(
  id: string,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zForumThread);
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => deleteThread({ client, path: { id } }),
    onSuccess: () => {
      onDeleted();
      removeRecord(id);
      invalidateQueries("listForumCategories");
    },
  });
}

/** The variable is the id of the answer, or `null` to remove the mark. */
export function useSetAnswerMutation(id: string): UseMutationResult<unknown, Error, string | null> {
  const client = useApiClient();
  const { updateRecord } = useRecordCache(zForumThread);
  return useMutation({
    mutationFn: async (replyId: string | null) => {
      const { data: thread } = await setThreadAnswer({ client, path: { id }, body: { replyId } });
      updateRecord(id, () => thread);
    },
  });
}
