import type { ReactElement } from "react";
import { type AccessibilityProps, View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { Row } from "./Stack";

export type ProgressProps = {
  /** From 0 to 1. */
  progress: number;
  label: string;
};

export function getProgressAccessibility(label: string, percent: number): AccessibilityProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": percent,
  };
}

export function ProgressBar({ progress, label }: ProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View {...getProgressAccessibility(label, percent)} style={[styles.bar, styles.track]}>
      <View style={[styles.bar, styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

export type SegmentColor = "primary" | "matchHeld" | "matchExpiring" | "border";

type SegmentedBarProps = { segments: readonly SegmentColor[]; label: string };

/** One segment for each step or requirement; `border` is an empty segment. */
export function SegmentedBar({ segments, label }: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {segments.map((color, index) => (
        <View
          key={index}
          style={[styles.bar, styles.segment, { backgroundColor: colors[color] }]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  bar: { height: 6, borderRadius: radius.pill },
  track: { backgroundColor: colors.border, overflow: "hidden" },
  fill: { backgroundColor: colors.primary },
  segment: { flex: 1 },
}));
