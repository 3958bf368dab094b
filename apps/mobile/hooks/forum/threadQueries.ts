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
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";

export type ThreadFilter = { q: string; category?: Category };

export function useForumCategoriesQuery(): PagedQuery<ForumCategory> {
  return usePagedQuery(listForumCategoriesOptions({ client: useApiClient() }));
}

export function useThreadsQuery(filter: ThreadFilter): PagedQuery<ForumThread> {
  return usePagedQuery(listThreadsOptions({ client: useApiClient(), query: filter }));
}

/** Starts from the copy in any cached list, so that the thread opens without a request. */
export function useThreadQuery(id: string): UseQueryResult<ForumThread> {
  const client = useApiClient();
  const { findRecord } = useRecordCache(zForumThread);
  return useQuery({
    ...getThreadOptions({ client, path: { id } }),
    initialData: () => findRecord(id),
    initialDataUpdatedAt: 0,
  });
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
