import type { ApplicantPage, Job } from "@crewgrid/api-client";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getApiError, isUnavailableError } from "../../api/errors";
import {
  countApplicantConditions,
  NO_APPLICANT_CONDITIONS,
} from "../../hooks/applications/applicantFilter";
import type { ApplicantSelection } from "../../hooks/applications/useApplicantSelection";
import { useShareLink } from "../../hooks/useShareLink";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { Button } from "../ui/Button";
import { ApplicantListHeader } from "./ApplicantListHeader";
import { ApplicantRow } from "./ApplicantRow";

type NoApplicantsProps = { jobId: string; hasApplicants: boolean; selection: ApplicantSelection };

function NoApplicants({ jobId, hasApplicants, selection }: NoApplicantsProps): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  if (!hasApplicants) {
    return (
      <EmptyState
        icon={Users}
        title={t("applications.applicants.emptyTitle")}
        message={t("applications.applicants.emptyMessage")}
        action={{
          label: t("applications.applicants.shareJob"),
          onPress: () => shareLink(`/jobs/${jobId}`),
        }}
      />
    );
  }
  if (countApplicantConditions(selection.filter) === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t("applications.applicants.emptyStageTitle")}
        message={t("applications.applicants.emptyStageMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t("applications.applicants.noMatchesTitle")}
      message={t("applications.applicants.noMatchesMessage")}
      action={{
        label: t("applications.filter.clear"),
        onPress: () => selection.updateFilter(NO_APPLICANT_CONDITIONS),
      }}
    />
  );
}

function ReviewLocked({ companyId }: { companyId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Crown}
      title={t("applications.applicants.lockedTitle")}
      message={t("applications.applicants.lockedMessage")}
      action={{
        label: t("plans.seePremium"),
        isDisabled: !companyId,
        onPress: () => router.push(`/companies/${companyId}/plan`),
      }}
    >
      <Button
        variant="text"
        label={t("applications.applicants.openNotifications")}
        onPress={() => router.push("/notifications")}
      />
    </EmptyState>
  );
}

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
  const page = isUnavailableError(query.error) ? undefined : query.data;
  const hasApplicants = Object.values(page?.counts ?? {}).some((count) => count > 0);
  const isLocked = getApiError(query.error)?.code === "premium_required";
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
        <NoApplicants jobId={jobId} hasApplicants={hasApplicants} selection={selection} />
      }
      errorState={isLocked ? <ReviewLocked companyId={job?.company.id} /> : undefined}
    />
  );
}
