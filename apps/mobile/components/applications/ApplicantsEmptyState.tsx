import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  countApplicantConditions,
  NO_APPLICANT_CONDITIONS,
} from "../../hooks/applications/applicantFilter";
import type { ApplicantSelection } from "../../hooks/applications/useApplicantSelection";
import { useShareLink } from "../../hooks/useShareLink";
import { EmptyState } from "../states/EmptyState";

type ApplicantsEmptyStateProps = {
  jobId: string;
  hasApplicants: boolean;
  selection: ApplicantSelection;
};

export function ApplicantsEmptyState({
  jobId,
  hasApplicants,
  selection,
}: ApplicantsEmptyStateProps): ReactElement {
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
