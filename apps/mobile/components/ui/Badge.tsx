import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, type Tone } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

/** A read-only tag or status. Put it in a `Row`, since a column would stretch it. */
export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="small" weight="medium" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
