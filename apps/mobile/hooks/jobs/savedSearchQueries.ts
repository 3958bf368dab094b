import {
  createSavedSearch,
  deleteSavedSearch,
  type JobFilter,
  listSavedSearchesOptions,
  type SavedSearch,
  updateSavedSearch,
  zSavedSearch,
} from "@crewgrid/api-client";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { t } from "../../i18n";
import { toJobQuery } from "../../utils/jobs/filters";
import { showSuccessToast } from "../../utils/toast";
import { useApiClient } from "../useApiClient";
import { useRecordCache } from "../useRecordCache";
import { useToggleMutation } from "../useToggleMutation";

export function useSavedSearchesQuery(): UseQueryResult<{ items: SavedSearch[] }> {
  return useQuery(listSavedSearchesOptions({ client: useApiClient() }));
}

export function useSaveSearchMutation(): UseMutationResult<unknown, Error, JobFilter> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (filter) => {
      const { data: search } = await createSavedSearch({ client, body: toJobQuery(filter) });
      queryClient.setQueryData(listSavedSearchesOptions({ client }).queryKey, (page) => ({
        items: [search, ...(page?.items ?? []).filter(({ id }) => id !== search.id)],
        nextCursor: null,
      }));
    },
    onSuccess: () => showSuccessToast(t("jobs.alerts.created")),
  });
}

export function useAlertToggleMutation(id: string): UseMutationResult<unknown, Error, boolean> {
  const client = useApiClient();
  const { updateRecord } = useRecordCache(zSavedSearch);
  return useToggleMutation({
    scopeId: `jobAlert:${id}`,
    send: (alertsEnabled) => updateSavedSearch({ client, path: { id }, body: { alertsEnabled } }),
    updateCache: (alertsEnabled) => updateRecord(id, (search) => ({ ...search, alertsEnabled })),
  });
}

export function useDeleteSavedSearchMutation(id: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zSavedSearch);
  return useMutation({
    mutationFn: () => deleteSavedSearch({ client, path: { id } }),
    onSuccess: () => removeRecord(id),
  });
}
