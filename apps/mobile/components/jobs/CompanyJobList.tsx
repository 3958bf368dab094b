import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCompanyJobsQuery } from "../../hooks/jobs/jobQueries";
import { EmptyState } from "../states/EmptyState";
import { SectionHeader } from "../ui/SectionHeader";
import { JobList } from "./JobList";

type CompanyJobListProps = { companyId: string; header?: ReactNode };

/** A company's open jobs, under `header`. */
export function CompanyJobList({ companyId, header }: CompanyJobListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <JobList
      hasCompactStates
      query={useCompanyJobsQuery(companyId)}
      header={
        <>
          {header}
          <SectionHeader title={t("jobs.sections.open")} />
        </>
      }
      emptyState={
        <EmptyState
          isCompact
          icon={BriefcaseBusiness}
          title={t("jobs.list.companyEmptyTitle")}
          message={t("jobs.list.companyEmptyMessage")}
        />
      }
    />
  );
}
