import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { radius, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { usePlatformViews } from "../ui/platformViews";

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
  const { PulsingView } = usePlatformViews();
  return (
    <PulsingView
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={{ gap: spacing.md }}
    >
      {children}
    </PulsingView>
  );
}
