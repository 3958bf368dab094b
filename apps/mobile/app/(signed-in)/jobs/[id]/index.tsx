import { router, useLocalSearchParams } from "expo-router";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData, isUnavailableError } from "../../../../api/errors";
import { ApplyBar } from "../../../../components/jobs/detail/ApplyBar";
import { JobDetails } from "../../../../components/jobs/detail/JobDetails";
import { JobHeaderActions } from "../../../../components/jobs/detail/JobHeaderActions";
import { ManageBar } from "../../../../components/jobs/detail/ManageBar";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { CardsSkeleton } from "../../../../components/skeletons/CardsSkeleton";
import { EmptyState } from "../../../../components/states/EmptyState";
import { QueryView } from "../../../../components/states/QueryView";
import { useJobQuery } from "../../../../hooks/jobs/jobQueries";

export default function JobScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const jobQuery = useJobQuery(id);
  const job = getAvailableData(jobQuery);
  const isRefreshing = jobQuery.isFetching && jobQuery.isFetchedAfterMount;

  const unavailableState = (
    <EmptyState
      icon={BriefcaseBusiness}
      title={t("jobs.detail.unavailableTitle")}
      message={t("jobs.detail.unavailableMessage")}
      action={{ label: t("jobs.browse"), onPress: () => router.dismissTo("/jobs?tab=open") }}
    />
  );

  return (
    <DetailScreen
      title={t("jobs.title")}
      actions={job && <JobHeaderActions job={job} />}
      footer={job && (job.management ? <ManageBar job={job} /> : <ApplyBar job={job} />)}
    >
      <QueryView
        query={jobQuery}
        skeleton={<CardsSkeleton leading="square" />}
        errorState={isUnavailableError(jobQuery.error) ? unavailableState : undefined}
      >
        {(loadedJob) => <JobDetails job={loadedJob} isRefreshing={isRefreshing} />}
      </QueryView>
    </DetailScreen>
  );
}
