import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, sizes } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Row } from "./Stack";

export type SegmentColor = "primary" | "matchHeld" | "matchExpiring" | "border";

type SegmentedBarProps = { segments: readonly SegmentColor[]; label: string };

/** One segment for each step or requirement; `border` is an empty segment. */
export function SegmentedBar({ segments, label }: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {segments.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors[color] }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: sizes.progressBar, borderRadius: radius.pill },
});
