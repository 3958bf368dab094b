import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnreadCounts } from "../../hooks/notifications/useUnreadCounts";
import { IconButton } from "../ui/IconButton";

/** The Notifications and Messages buttons of every tab's header. */
export function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const unreadCounts = useUnreadCounts();
  return (
    <>
      <IconButton
        icon={Bell}
        iconSize={24}
        label={t("common.navigation.notifications")}
        count={unreadCounts.notifications}
        onPress={() => router.push("/notifications")}
      />
      <IconButton
        icon={MessageCircle}
        iconSize={24}
        label={t("common.navigation.messages")}
        count={unreadCounts.messages}
        onPress={() => router.push("/messages")}
      />
    </>
  );
}
