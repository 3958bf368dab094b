import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, sizes, spacing, type Tone } from "../../theme/tokens";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, title, tone = "info", icon, action }: BannerProps): ReactElement {
  const { tones } = useTheme();
  // Beside several lines of text, the action would take a third of their width.
  const isStacked = useIsNarrowWindow() || title !== undefined;

  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, isStacked && styles.stackedAction]}
    >
      <Text variant="label" weight="semibold" color={tone} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <Row
      role={tone === "error" ? "alert" : "status"}
      gap="md"
      align={isStacked ? "flex-start" : "center"}
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Column style={styles.icon}>
        <Icon icon={icon ?? TONE_ICONS[tone] ?? Info} color={tone} />
      </Column>
      <Column fill>
        <Column style={styles.text}>
          {title !== undefined && (
            <Text variant="label" weight="semibold" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        </Column>
        {isStacked && actionButton}
      </Column>
      {!isStacked && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.lg },
  // Centres the 20 pt icon on the first 18 pt line.
  icon: { paddingVertical: spacing.md - 1 },
  text: { gap: 2, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  stackedAction: { alignSelf: "flex-start", marginTop: -spacing.lg },
  actionLabel: { textDecorationLine: "underline" },
});
