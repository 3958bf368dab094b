import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Gauge from "lucide-react-native/icons/gauge";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Vibrate from "lucide-react-native/icons/vibrate";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { usePreferences } from "../../hooks/usePreferences";
import { ListRow } from "../ui/ListRow";
import { OptionSheet } from "../ui/OptionSheet";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";

const APPEARANCES = [
  { value: "system", icon: SunMoon },
  { value: "light", icon: Sun },
  { value: "dark", icon: Moon },
] as const;

function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const { appearance, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        tone="cyan"
        title={t("settings.appearance.title")}
        subtitle={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("settings.appearance.title")}
        options={APPEARANCES.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onSelect={(value) => updatePreferences({ appearance: value })}
      />
    </>
  );
}

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation();
  const { isHapticsEnabled, isDataSaverEnabled, updatePreferences } = usePreferences();
  return (
    <RowGroup title={t("settings.groups.preferences")}>
      <ListRow
        icon={Bell}
        tone="cyan"
        title={t("common.navigation.notifications")}
        subtitle={t("settings.notificationsHint")}
        onPress={() => router.push("/settings/notifications")}
      />
      <AppearanceRow />
      <SwitchRow
        icon={Gauge}
        tone="cyan"
        title={t("settings.dataSaver.title")}
        subtitle={t("settings.dataSaver.hint")}
        value={isDataSaverEnabled}
        onChange={(value) => updatePreferences({ isDataSaverEnabled: value })}
      />
      {Platform.OS !== "web" && (
        <SwitchRow
          icon={Vibrate}
          tone="cyan"
          title={t("settings.haptics.title")}
          subtitle={t("settings.haptics.hint")}
          value={isHapticsEnabled}
          onChange={(value) => updatePreferences({ isHapticsEnabled: value })}
        />
      )}
    </RowGroup>
  );
}
