import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { radius, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: "900ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

type SkeletonBlockProps = { width?: DimensionValue; height?: number; borderRadius?: number };

export function SkeletonBlock({
  width = "100%",
  height = 12,
  borderRadius = radius.sm,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

/** Pulses its blocks and announces "Loading". `PagedList` and `QueryView` add it themselves. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={[{ gap: spacing.md }, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}
