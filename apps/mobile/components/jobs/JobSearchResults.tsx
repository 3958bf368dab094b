import type { JobFilter } from "@crewgrid/api-client";
import { router } from "expo-router";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useJobsQuery } from "../../hooks/jobs/jobQueries";
import { isSameFilter } from "../../utils/jobs/filters";
import { EmptyState } from "../states/EmptyState";
import { Button } from "../ui/Button";
import { CreateAlertButton } from "./CreateAlertButton";
import { JobList } from "./JobList";

type JobSearchResultsProps = JobFilter & {
  header?: ReactNode;
  /** Offered when no job matches. */
  onClear?: () => void;
};

export function JobSearchResults({
  header,
  onClear,
  ...filter
}: JobSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const jobsQuery = useJobsQuery(filter);
  const emptyState = isSameFilter(filter, {}) ? (
    <EmptyState
      icon={BriefcaseBusiness}
      title={t("jobs.list.emptyTitle")}
      message={t("jobs.list.emptyMessage")}
    >
      <CreateAlertButton filter={filter} />
      <Button
        variant="text"
        label={t("jobs.list.createCompany")}
        onPress={() => router.push("/companies/new")}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={SearchX}
      title={t("jobs.list.noMatchTitle")}
      message={t("jobs.list.noMatchMessage")}
      action={onClear && { label: t("jobs.list.showAll"), onPress: onClear }}
    />
  );
  return <JobList query={jobsQuery} header={header} emptyState={emptyState} />;
}
