import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAge } from "../../hooks/useAge";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { formatTimeAgo } from "../../utils/time";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { ContentColumn } from "./ContentColumn";
import { ScreenQueriesContext } from "./screenQueries";

/** Shown while offline, with the age of the oldest data on the screen. */
export function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const queries = useContext(ScreenQueriesContext);
  const updateTimes = queries.map((query) => query.dataUpdatedAt).filter((time) => time > 0);
  const age = useAge(updateTimes.length > 0 ? Math.min(...updateTimes) : null, formatTimeAgo);
  if (isOnline) return null;

  return (
    <View role="status" style={styles.bar}>
      <ContentColumn style={styles.content}>
        <Icon icon={WifiOff} size={16} color="warning" />
        <Text variant="caption" color="warning" style={styles.message}>
          <Text variant="caption" weight="semibold" color="warning">
            {t("states.offline.title")}
          </Text>
          {age ? t("states.offline.savedAt", { age }) : t("states.offline.noData")}
        </Text>
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones, spacing }) => ({
  bar: { backgroundColor: tones.warning.background },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  message: { flex: 1 },
}));
