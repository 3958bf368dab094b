import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { IconButton } from "../ui/IconButton";
import { useScreenRefresh } from "./screenQueries";

/** The browser's replacement for pull to refresh. */
export function RefreshButton(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { canRefresh, isRefreshing, refreshScreen } = useScreenRefresh();
  if (Platform.OS !== "web" || !canRefresh) return null;
  return (
    <IconButton
      icon={RotateCw}
      iconSize={20}
      label={t("common.refresh")}
      isLoading={isRefreshing}
      isDisabled={!isOnline}
      onPress={refreshScreen}
    />
  );
}
