import type { ReactElement } from "react";
import { type AccessibilityProps, View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";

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

const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  bar: { height: sizes.progressBar, borderRadius: radius.pill },
  track: { backgroundColor: colors.border, overflow: "hidden" },
  fill: { backgroundColor: colors.primary },
}));
