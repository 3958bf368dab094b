import {
  deleteJob,
  duplicateJob,
  endJobSponsorship,
  getJobQueryKey,
  type Job,
  sponsorJob,
  updateJob,
  type UpdateJobRequest,
  zJob,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { t } from "../../i18n";
import { showSuccessToast } from "../../utils/toast";
import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { useRecordCache } from "../useRecordCache";

const STATUS_CHANGES = {
  publish: { status: "open" },
  close: { status: "closed" },
  reopen: { status: "open", closingDate: null },
} satisfies Record<string, UpdateJobRequest>;

export type StatusChange = keyof typeof STATUS_CHANGES;

type JobMutation<Variables> = UseMutationResult<{ data: Job }, Error, Variables>;

/** Returns a function that caches a written job and refreshes the lists that it joins or leaves. */
export function useCacheWrittenJob(): (job: Job) => void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { updateRecord } = useRecordCache(zJob);
  const invalidateQueries = useInvalidateQueries();
  return (job) => {
    queryClient.setQueryData(getJobQueryKey({ client, path: { id: job.id } }), job);
    updateRecord(job.id, () => job);
    invalidateQueries(
      "listJobs",
      "listCompanyJobs",
      "listManagedJobs",
      "getCompany",
      "listMyCompanies",
    );
  };
}

export function useJobStatusMutation(id: string, change: StatusChange): JobMutation<void> {
  const client = useApiClient();
  const cacheWrittenJob = useCacheWrittenJob();
  return useMutation({
    mutationFn: () => updateJob({ client, path: { id }, body: STATUS_CHANGES[change] }),
    onSuccess: ({ data: job }) => {
      cacheWrittenJob(job);
      showSuccessToast(t(`jobs.manage.${change}.done`));
    },
  });
}

/** The variable is the end of the sponsorship, or `null` to end it now. */
export function useSponsorshipMutation(id: string): JobMutation<string | null> {
  const client = useApiClient();
  const cacheWrittenJob = useCacheWrittenJob();
  return useMutation({
    mutationFn: (sponsoredUntil) =>
      sponsoredUntil
        ? sponsorJob({ client, path: { id }, body: { sponsoredUntil } })
        : endJobSponsorship({ client, path: { id } }),
    onSuccess: ({ data: job }) => {
      cacheWrittenJob(job);
      showSuccessToast(t(job.sponsoredUntil ? "jobs.sponsor.started" : "jobs.sponsor.stopped"));
    },
  });
}

export function useDuplicateJobMutation(id: string): JobMutation<void> {
  const client = useApiClient();
  const cacheWrittenJob = useCacheWrittenJob();
  return useMutation({
    mutationFn: () =>
      duplicateJob({ client, path: { id }, headers: { "Idempotency-Key": randomUUID() } }),
    onSuccess: ({ data: draft }) => cacheWrittenJob(draft),
  });
}

export function useDeleteJobMutation(
  id: string,
  onDeleted?: () => void,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zJob);
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => deleteJob({ client, path: { id } }),
    onSuccess: () => {
      onDeleted?.();
      removeRecord(id);
      invalidateQueries("listManagedJobs");
      showSuccessToast(t("jobs.manage.delete.done"));
    },
  });
}
