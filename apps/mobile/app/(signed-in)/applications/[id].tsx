import { router, useLocalSearchParams } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../api/errors";
import { ApplicationView } from "../../../components/applications/ApplicationView";
import { canChangeStatus, StatusFooter } from "../../../components/applications/StatusFooter";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryView } from "../../../components/states/QueryView";
import { IconButton } from "../../../components/ui/IconButton";
import { useApplicationQuery } from "../../../hooks/applications/applicationQueries";

export default function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApplicationQuery(id);
  const loadedApplication = getAvailableData(query);

  return (
    <DetailScreen
      title={t("applications.title")}
      actions={
        loadedApplication?.review?.isPremium && (
          <IconButton
            icon={Users}
            label={t("applications.review.allApplicants")}
            onPress={() => router.dismissTo(`/jobs/${loadedApplication.jobId}/applicants`)}
          />
        )
      }
      footer={
        loadedApplication &&
        canChangeStatus(loadedApplication) && <StatusFooter application={loadedApplication} />
      }
    >
      <QueryView query={query}>
        {(application) => <ApplicationView application={application} />}
      </QueryView>
    </DetailScreen>
  );
}
