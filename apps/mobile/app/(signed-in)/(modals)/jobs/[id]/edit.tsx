import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JobEditor } from "../../../../../components/jobs/editor/JobEditor";
import { DetailScreen } from "../../../../../components/layout/DetailScreen";
import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { NotFoundState } from "../../../../../components/states/NotFoundState";
import { useJobQuery } from "../../../../../hooks/jobs/jobQueries";

export default function EditJobScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t("jobs.editor.editTitle");
  return (
    <QueryScreen title={title} query={useJobQuery(id)}>
      {(job) =>
        job.management ? (
          <JobEditor key={job.id} companyId={job.companyId} job={job} />
        ) : (
          <DetailScreen title={title} backButton="close">
            <NotFoundState
              title={t("jobs.editor.notAdminTitle")}
              message={t("jobs.editor.notAdminMessage")}
            />
          </DetailScreen>
        )
      }
    </QueryScreen>
  );
}
