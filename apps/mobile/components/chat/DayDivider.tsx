import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAge } from "../../hooks/useAge";
import { t } from "../../i18n";
import { spacing } from "../../theme/tokens";
import type { Timestamp } from "../../utils/time";
import { Text } from "../ui/Text";

function formatDay(timestamp: Timestamp): string {
  if (isToday(timestamp)) return t("chat.thread.today");
  if (isYesterday(timestamp)) return t("chat.thread.yesterday");
  return format(timestamp, isThisYear(timestamp) ? "EEEE d MMMM" : "d MMMM yyyy");
}

export function DayDivider({ date }: { date: Timestamp }): ReactElement {
  const day = useAge(date, formatDay);
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      color="secondary"
      align="center"
      style={styles.day}
    >
      {day}
    </Text>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
