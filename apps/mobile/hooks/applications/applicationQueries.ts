import {
  type Application,
  type ApplicationDetail,
  createApplication,
  getApplicationOptions,
  listMyApplicationsOptions,
  withdrawApplication,
  zApplication,
  zJob,
} from "@crewgrid/api-client";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import { createOptionalTextSchema } from "../../utils/validation";
import { cvUrlSchema } from "../cvs/cvUrlSchema";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInsertListItem } from "../useInsertListItem";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";

export const MAX_COVER_NOTE_LENGTH = 2_000;

const applicationSchema = z.object({
  cvUrl: cvUrlSchema,
  coverNote: createOptionalTextSchema(MAX_COVER_NOTE_LENGTH),
});

type ApplicationForm = ApiForm<
  z.input<typeof applicationSchema>,
  z.output<typeof applicationSchema>
>;

export function useMyApplicationsQuery(): PagedQuery<Application> {
  return usePagedQuery(listMyApplicationsOptions({ client: useApiClient() }));
}

/** Starts from the copy in any cached list, which lacks an admin's `review`. */
export function useApplicationQuery(id: string): UseQueryResult<ApplicationDetail> {
  const client = useApiClient();
  const { findRecord } = useRecordCache(zApplication);
  return useQuery({
    ...getApplicationOptions({ client, path: { id } }),
    initialData: () => {
      const application = findRecord(id);
      return application && { ...application, review: null };
    },
    initialDataUpdatedAt: 0,
  });
}

/** Returns a function that shows the member's own application on every copy of it and of its job. */
function useCacheOwnApplication(): (application: Application) => void {
  const applicationCache = useRecordCache(zApplication);
  const jobCache = useRecordCache(zJob);
  return (application) => {
    const { id, jobId, status, withdrawnAt } = application;
    applicationCache.updateRecord(id, () => application);
    jobCache.updateRecord(jobId, (job) => ({ ...job, application: { id, status, withdrawnAt } }));
  };
}

export function useApplicationForm(jobId: string, onSent: () => void): ApplicationForm {
  const client = useApiClient();
  const insertListItem = useInsertListItem();
  const cacheOwnApplication = useCacheOwnApplication();
  return useApiForm({
    schema: applicationSchema,
    defaultValues: { cvUrl: null, coverNote: "" },
    draftKey: `application:${jobId}`,
    send: (body, request) => createApplication({ ...request, path: { id: jobId }, body }),
    onSuccess: ({ data: application }) => {
      onSent();
      insertListItem(listMyApplicationsOptions({ client }), application, "start");
      cacheOwnApplication(application);
    },
  });
}

export function useWithdrawalMutation(id: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const cacheOwnApplication = useCacheOwnApplication();
  return useMutation({
    mutationFn: () => withdrawApplication({ client, path: { id } }),
    onSuccess: ({ data: application }) => cacheOwnApplication(application),
  });
}
