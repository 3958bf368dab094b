import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { Text } from "../ui/Text";

/** The reason beside a write action that is disabled offline. Renders nothing while online. */
export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Text variant="caption" color="warning" align="center">
      {message ?? t("states.offline.writeDisabled")}
    </Text>
  );
}
