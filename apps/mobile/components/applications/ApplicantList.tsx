import type { ApplicantPage, Job } from "@crewgrid/api-client";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { getApiError, getAvailableData } from "../../api/errors";
import type { ApplicantSelection } from "../../hooks/applications/useApplicantSelection";
import { PagedList } from "../states/PagedList";
import { ApplicantListHeader } from "./ApplicantListHeader";
import { ApplicantRow } from "./ApplicantRow";
import { ApplicantsEmptyState } from "./ApplicantsEmptyState";
import { PremiumRequiredState } from "./PremiumRequiredState";

type ApplicantListProps = {
  jobId: string;
  /** Undefined while it loads beside the list. */
  job?: Job;
  query: UseInfiniteQueryResult<ApplicantPage>;
  selection: ApplicantSelection;
  openApplicationId?: string;
  onOpen: (applicationId: string) => void;
};

export function ApplicantList({
  jobId,
  job,
  query,
  selection,
  openApplicationId,
  onOpen,
}: ApplicantListProps): ReactElement {
  const page = getAvailableData(query);
  const hasApplicants = Object.values(page?.counts ?? {}).some((count) => count > 0);
  const requiresPremium = getApiError(query.error)?.code === "premium_required";
  return (
    <PagedList
      // While another filter loads, the previous counts stay but its rows must not be selectable.
      query={{ ...query, data: query.isPlaceholderData ? undefined : query.data }}
      variant="rows"
      header={
        page &&
        hasApplicants && (
          <ApplicantListHeader page={page} selection={selection} jobStartDate={job?.startDate} />
        )
      }
      getKey={(applicant) => applicant.id}
      renderItem={(applicant) => (
        <ApplicantRow
          applicant={applicant}
          requirementCount={page?.requirementNames.length ?? 0}
          showsStatus={selection.filter.status === "undecided"}
          isOpen={applicant.id === openApplicationId}
          onOpen={() => onOpen(applicant.id)}
          isSelected={selection.selectedIds.includes(applicant.id)}
          onSelectedChange={(isSelected) => selection.setSelected(applicant.id, isSelected)}
        />
      )}
      emptyState={
        <ApplicantsEmptyState jobId={jobId} hasApplicants={hasApplicants} selection={selection} />
      }
      errorState={
        requiresPremium ? <PremiumRequiredState companyId={job?.company.id} /> : undefined
      }
    />
  );
}
