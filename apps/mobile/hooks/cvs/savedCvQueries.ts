import { deleteSavedCv, listSavedCvsOptions, type Upload, zUpload } from "@crewgrid/api-client";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { useRecordCache } from "../useRecordCache";

export function useSavedCvsQuery(): UseQueryResult<Upload[]> {
  const client = useApiClient();
  return useQuery({ ...listSavedCvsOptions({ client }), select: (page) => page.items });
}

/** Returns a function that shows an uploaded CV at the top of the saved CVs at once. */
export function useInsertSavedCv(): (cv: Upload) => void {
  const queryClient = useQueryClient();
  const { queryKey } = listSavedCvsOptions({ client: useApiClient() });
  return (cv) => {
    queryClient.setQueryData(queryKey, (page) => {
      const otherCvs = page?.items.filter(({ id }) => id !== cv.id) ?? [];
      return { items: [cv, ...otherCvs], nextCursor: null };
    });
    // The server drops an earlier CV that has the same content.
    void queryClient.invalidateQueries({ queryKey });
  };
}

export function useRemoveCvMutation({ isErrorHandled = false } = {}): UseMutationResult<
  unknown,
  Error,
  string
> {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zUpload);
  return useMutation({
    meta: { isErrorHandled },
    mutationFn: (id: string) => deleteSavedCv({ client, path: { id } }),
    onSuccess: (_response, id) => removeRecord(id),
  });
}
