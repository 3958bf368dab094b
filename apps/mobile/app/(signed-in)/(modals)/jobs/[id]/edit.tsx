import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isUnavailableError } from "../../../../../api/errors";
import { JobEditor } from "../../../../../components/jobs/editor/JobEditor";
import { DetailScreen } from "../../../../../components/layout/DetailScreen";
import { NotFoundState } from "../../../../../components/states/NotFoundState";
import { QueryView } from "../../../../../components/states/QueryView";
import { useJobQuery } from "../../../../../hooks/jobs/jobQueries";

export default function EditJobScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const jobQuery = useJobQuery(id);
  const job = jobQuery.data;
  if (job?.management && !isUnavailableError(jobQuery.error)) {
    return <JobEditor key={job.id} companyId={job.companyId} job={job} />;
  }
  return (
    <DetailScreen title={t("jobs.editor.editTitle")} backButton="close">
      <QueryView query={jobQuery}>
        {() => (
          <NotFoundState
            title={t("jobs.editor.notAdminTitle")}
            message={t("jobs.editor.notAdminMessage")}
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
