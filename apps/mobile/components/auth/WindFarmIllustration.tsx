import { type ReactElement, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { illustrationColors } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 212;
const SUN_X = 174;

/** A turbine with its hub at the origin and a tower 100 units tall. */
const TOWER_PATH = "M-2.2 0h4.4l2.6 100h-9.6z";
const BLADE_PATH = "M-1 0C-5-14-3-40 0-78 2-44 4.5-16 1 0z";

const TURBINES = [
  { x: 5, height: 36, angle: 4 },
  { x: 73, height: 77, angle: 70 },
  { x: 133, height: 24, angle: 30 },
  { x: 219, height: 43, angle: 44 },
  { x: 303, height: 107, angle: 20 },
  { x: 380, height: 42, angle: 95 },
];

function Turbine({ x, height, angle }: (typeof TURBINES)[number]): ReactElement {
  return (
    <G transform={`translate(${x} ${SCENE_HEIGHT - height}) scale(${height / 100})`}>
      <Path d={TOWER_PATH} />
      <Circle r={4.2} />
      {[0, 120, 240].map((offset) => (
        <Path key={offset} d={BLADE_PATH} transform={`rotate(${angle + offset})`} />
      ))}
    </G>
  );
}

/** An offshore wind farm at sunrise. On a wider window the turbines spread out and repeat. */
export function WindFarmIllustration(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [size, setSize] = useState({ width: SCENE_WIDTH, height: SCENE_HEIGHT });
  const viewWidth = (size.width / size.height) * SCENE_HEIGHT;
  const sceneCount = Math.max(1, Math.floor(viewWidth / SCENE_WIDTH));
  const spread = viewWidth / (sceneCount * SCENE_WIDTH);
  const turbines = Array.from({ length: sceneCount }).flatMap((_, sceneIndex) =>
    // A repeat omits its first turbine, which would overlap the last one before it.
    TURBINES.slice(sceneIndex === 0 ? 0 : 1).map(({ x, height, angle }) => ({
      x: (x + sceneIndex * SCENE_WIDTH) * spread,
      height,
      angle: angle + sceneIndex * 35,
    })),
  );
  return (
    // A browser reports a height of zero while another screen covers this one.
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <Svg
        width={size.width}
        height={size.height}
        viewBox={`0 0 ${viewWidth} ${SCENE_HEIGHT}`}
        style={styles.drawing}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.navigation} />
            <Stop offset="0.6" stopColor={illustrationColors.sky} />
            <Stop offset="1" stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Rect width={viewWidth} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
        <Circle
          cx={(SUN_X + Math.floor(sceneCount / 2) * SCENE_WIDTH) * spread}
          cy={SCENE_HEIGHT}
          r={34}
          fill={illustrationColors.sun}
        />
        <G fill={colors.navigation}>
          {turbines.map((turbine, index) => (
            <Turbine key={index} {...turbine} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 2, minHeight: 92, maxHeight: 250 },
  drawing: { position: "absolute" },
});
