import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { NotificationRow } from "../../components/notifications/NotificationRow";
import { PushPrompt } from "../../components/notifications/PushPrompt";
import { EmptyState } from "../../components/states/EmptyState";
import { PagedList } from "../../components/states/PagedList";
import { IconButton } from "../../components/ui/IconButton";
import { useNotificationsQuery } from "../../hooks/notifications/notificationQueries";
import { useMarkNotificationsRead } from "../../hooks/notifications/useMarkNotificationsRead";
import { openTab } from "../../utils/openTab";

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const markedIds = useMarkNotificationsRead(query.data?.items);

  return (
    <DetailScreen
      title={t("common.navigation.notifications")}
      actions={
        <IconButton
          icon={Settings}
          label={t("notifications.settingsTitle")}
          onPress={() => router.push("/settings/notifications")}
        />
      }
    >
      <PushPrompt message={t("notifications.push.reason")} variant="bar" />
      <PagedList
        query={query}
        variant="rows"
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            isNew={!notification.read || markedIds.includes(notification.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            action={{
              label: t("notifications.emptyAction"),
              onPress: () => openTab("/search?tab=people"),
            }}
          />
        }
      />
    </DetailScreen>
  );
}
