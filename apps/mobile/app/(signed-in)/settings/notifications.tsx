import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { PreferenceGroups } from "../../../components/notifications/PreferenceGroups";
import { PushStatusBanner } from "../../../components/notifications/PushStatusBanner";
import { RowsSkeleton } from "../../../components/skeletons/RowsSkeleton";
import { OfflineNotice } from "../../../components/states/OfflineNotice";
import { QueryView } from "../../../components/states/QueryView";
import { useNotificationPreferencesQuery } from "../../../hooks/notifications/notificationQueries";

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationPreferencesQuery();
  return (
    <DetailScreen title={t("notifications.settingsTitle")}>
      <QueryView query={query} skeleton={<RowsSkeleton leading="square" />}>
        {({ items }) => (
          <ScrollContent>
            <PushStatusBanner />
            <OfflineNotice message={t("notifications.settingsOffline")} />
            <PreferenceGroups preferences={items} />
          </ScrollContent>
        )}
      </QueryView>
    </DetailScreen>
  );
}
