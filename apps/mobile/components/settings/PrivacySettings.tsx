import type { ExportAccountDataData } from "@crewgrid/api-client";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useExportFileMutation } from "../../hooks/useExportFileMutation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useTheme } from "../../theme/useTheme";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

const EXPORT_FILE = {
  url: "/me/export" satisfies ExportAccountDataData["url"],
  name: "crewgrid-data.json",
  type: "application/json",
};

function DownloadRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useExportFileMutation("save");
  return (
    <ListRow
      icon={Download}
      tone="info"
      title={t("settings.download.title")}
      subtitle={t(isOnline ? "settings.download.hint" : "states.offline.writeDisabled")}
      hasChevron={false}
      trailing={
        isPending && (
          <ActivityIndicator
            aria-label={t("settings.download.pending")}
            color={colors.textSecondary}
          />
        )
      }
      isDisabled={isPending || !isOnline}
      onPress={() => mutate(EXPORT_FILE)}
    />
  );
}

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("settings.groups.privacy")}>
      <ListRow
        icon={Ban}
        tone="info"
        title={t("network.blockedList.title")}
        subtitle={t("settings.blockedHint")}
        onPress={() => router.push("/settings/blocked")}
      />
      <DownloadRow />
    </RowGroup>
  );
}
