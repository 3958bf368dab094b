import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../hooks/usePlatform";
import { EmptyState } from "../states/EmptyState";

/** Replaces the app after an error in rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={t("system.crash.title")}
      message={t("system.crash.message")}
      action={{ label: t("system.crash.action"), onPress: retry }}
    />
  );
}
