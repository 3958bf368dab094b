import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JobEditor } from "../../../../components/jobs/editor/JobEditor";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { NotFoundState } from "../../../../components/states/NotFoundState";

export default function NewJobScreen(): ReactElement {
  const { t } = useTranslation();
  const { companyId } = useLocalSearchParams<{ companyId?: string }>();
  if (companyId) return <JobEditor companyId={companyId} />;
  return (
    <DetailScreen title={t("jobs.editor.newTitle")} backButton="close">
      <NotFoundState message={t("jobs.editor.noCompanyMessage")} />
    </DetailScreen>
  );
}
