import {
  type ApplicantPage,
  type ApplicationStatus,
  listApplicantsOptions,
  sendClosureNotices,
  updateApplications,
} from "@crewgrid/api-client";
import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { t } from "../../i18n";
import { showSuccessToast } from "../../utils/toast";
import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { usePagedQuery } from "../usePagedQuery";
import { type ApplicantFilter, toApplicantQuery } from "./applicantFilter";

export function useApplicantsQuery(
  jobId: string,
  filter: ApplicantFilter,
): UseInfiniteQueryResult<ApplicantPage> {
  const client = useApiClient();
  return usePagedQuery(
    listApplicantsOptions({ client, path: { id: jobId }, query: toApplicantQuery(filter) }),
    { shouldKeepPreviousData: true },
  );
}

export function useStatusChangeMutation(
  jobId: string,
  applicationIds: string[],
): UseMutationResult<unknown, Error, ApplicationStatus> {
  const client = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (status: ApplicationStatus) =>
      updateApplications({ client, path: { id: jobId }, body: { applicationIds, status } }),
    onSuccess: ({ data: { count } }, status) => {
      showSuccessToast(
        t("applications.status.changed", { count, status: t(`applications.stages.${status}`) }),
      );
      invalidateQueries("listApplicants", "getApplication", "listManagedJobs", "getJob");
    },
  });
}

export function useClosureNoticeMutation(jobId: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => sendClosureNotices({ client, path: { id: jobId } }),
    onSuccess: ({ data: { count } }) => {
      showSuccessToast(t("applications.closure.sent", { count }));
      invalidateQueries("listManagedJobs", "getJob");
    },
  });
}
