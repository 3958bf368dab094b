import {
  getJobOptions,
  type Job,
  type JobFilter,
  type JobStatus,
  listCompanyJobsOptions,
  listJobsOptions,
  listManagedJobsOptions,
  listSavedJobsOptions,
  type ManagedJobPage,
  saveJob,
  unsaveJob,
  zJob,
} from "@crewgrid/api-client";
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { toJobQuery } from "../../utils/jobs/filters";
import { useApiClient } from "../useApiClient";
import { useInsertListItem } from "../useInsertListItem";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";
import { useRecordQuery } from "../useRecordQuery";
import { useToggleMutation } from "../useToggleMutation";

export function useJobsQuery(filter: JobFilter): PagedQuery<Job> {
  return usePagedQuery(listJobsOptions({ client: useApiClient(), query: toJobQuery(filter) }));
}

export function useCompanyJobsQuery(companyId: string): PagedQuery<Job> {
  return usePagedQuery(listCompanyJobsOptions({ client: useApiClient(), path: { id: companyId } }));
}

/** While another status loads, `data` is the previous one's, whose `counts` still apply. */
export function useManagedJobsQuery(
  companyId: string,
  status: JobStatus,
): UseInfiniteQueryResult<ManagedJobPage> {
  return usePagedQuery(
    listManagedJobsOptions({ client: useApiClient(), path: { id: companyId }, query: { status } }),
    { shouldKeepPreviousData: true },
  );
}

/** An unsaved job leaves the list at once, and returns to its position if the request fails. */
export function useSavedJobsQuery(): PagedQuery<Job> {
  const query = usePagedQuery(listSavedJobsOptions({ client: useApiClient() }));
  return query.data
    ? { ...query, data: { ...query.data, items: query.data.items.filter((job) => job.saved) } }
    : query;
}

export function useJobQuery(id: string): UseQueryResult<Job> {
  return useRecordQuery(getJobOptions({ client: useApiClient(), path: { id } }), zJob, id);
}

export function useSaveJobMutation(job: Job): UseMutationResult<unknown, Error, boolean> {
  const client = useApiClient();
  const { updateRecord } = useRecordCache(zJob);
  const insertListItem = useInsertListItem();
  return useToggleMutation({
    scopeId: `saveJob:${job.id}`,
    send: (saved) => (saved ? saveJob : unsaveJob)({ client, path: { id: job.id } }),
    updateCache: (saved) => {
      if (saved) insertListItem(listSavedJobsOptions({ client }), job, "start");
      updateRecord(job.id, (cachedJob) => ({ ...cachedJob, saved }));
    },
  });
}
