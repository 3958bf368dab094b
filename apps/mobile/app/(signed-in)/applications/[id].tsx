import { router, useLocalSearchParams } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isUnavailableError } from "../../../api/errors";
import { OwnApplication } from "../../../components/applications/OwnApplication";
import {
  canChangeStatus,
  ReceivedApplication,
} from "../../../components/applications/ReceivedApplication";
import { StatusFooter } from "../../../components/applications/StatusFooter";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryView } from "../../../components/states/QueryView";
import { IconButton } from "../../../components/ui/IconButton";
import { useApplicationQuery } from "../../../hooks/applications/applicationQueries";
import { useCurrentUser } from "../../../hooks/useCurrentUser";

export default function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const currentUser = useCurrentUser();
  const query = useApplicationQuery(id);
  const loadedApplication = isUnavailableError(query.error) ? undefined : query.data;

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
        {(application) =>
          application.userId === currentUser.id ? (
            <OwnApplication application={application} />
          ) : (
            <ReceivedApplication application={application} />
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
