import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "../../theme/useTheme";
import { getProgressAccessibility, type ProgressProps } from "./ProgressBar";
import { Text } from "./Text";

const SIZE = 48;
const STROKE_WIDTH = 4;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ProgressRing({ progress, label }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };
  return (
    <View {...getProgressAccessibility(label, percent)} style={styles.ring}>
      <View style={styles.svg}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.1}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  svg: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
