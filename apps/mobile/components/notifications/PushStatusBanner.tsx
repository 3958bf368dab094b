import { openSettings } from "expo-linking";
import BellOff from "lucide-react-native/icons/bell-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePushPermission } from "../../hooks/notifications/usePushPermission";
import { usePlatform } from "../../hooks/usePlatform";
import { Banner } from "../ui/Banner";

/** Explains why no push reaches this device. Renders nothing if push works. */
export function PushStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { push } = usePlatform();
  const { permission, requestPermission } = usePushPermission();
  if (!push) return <Banner icon={Smartphone} message={t("notifications.push.phoneOnly")} />;
  if (!permission || permission === "granted") return null;

  const action =
    permission === "denied"
      ? { label: t("notifications.push.openSettings"), onPress: () => void openSettings() }
      : { label: t("notifications.push.turnOn"), onPress: requestPermission };
  return (
    <Banner tone="warning" icon={BellOff} message={t("notifications.push.off")} action={action} />
  );
}
