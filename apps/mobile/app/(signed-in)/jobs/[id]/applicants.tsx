import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../../api/errors";
import { ApplicantList } from "../../../../components/applications/ApplicantList";
import { ApplicantPane } from "../../../../components/applications/ApplicantPane";
import { ExportButton } from "../../../../components/applications/ExportButton";
import { SelectionBar } from "../../../../components/applications/SelectionBar";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { Column, Row } from "../../../../components/ui/Stack";
import { useApplicantsQuery } from "../../../../hooks/applications/applicantQueries";
import { useApplicantSelection } from "../../../../hooks/applications/useApplicantSelection";
import { useJobQuery } from "../../../../hooks/jobs/jobQueries";
import { useAndroidBack } from "../../../../hooks/useAndroidBack";
import { useIsWideWindow } from "../../../../theme/useIsWideWindow";

export default function ApplicantsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isWideWindow = useIsWideWindow();
  const job = useJobQuery(id).data;
  const selection = useApplicantSelection(id);
  const query = useApplicantsQuery(id, selection.filter);
  const [pressedId, setPressedId] = useState<string>();

  const applicants = getAvailableData(query)?.items ?? [];
  const openApplicant = isWideWindow
    ? (applicants.find((applicant) => applicant.id === pressedId) ?? applicants[0])
    : undefined;
  const hasSelection = selection.selectedIds.length > 0;
  useAndroidBack(hasSelection ? selection.clearSelection : undefined);

  function openApplication(applicationId: string): void {
    if (isWideWindow) setPressedId(applicationId);
    else router.push(`/applications/${applicationId}`);
  }

  return (
    <DetailScreen
      title={job?.title ?? t("applications.applicants.title")}
      isFullWidth={isWideWindow}
      actions={job && applicants.length > 0 && <ExportButton job={job} filter={selection.filter} />}
      footer={hasSelection && <SelectionBar jobId={id} selection={selection} />}
    >
      <Row fill align="stretch">
        <Column fill>
          <ApplicantList
            jobId={id}
            job={job}
            query={query}
            selection={selection}
            openApplicationId={openApplicant?.id}
            onOpen={openApplication}
          />
        </Column>
        {openApplicant && (
          <ApplicantPane
            key={openApplicant.id}
            applicationId={openApplicant.id}
            hasFooter={!hasSelection}
          />
        )}
      </Row>
    </DetailScreen>
  );
}
