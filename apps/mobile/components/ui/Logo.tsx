import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useTheme } from "../../theme/useTheme";

export function Logo({ size = 30 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.primary} />
        <Path
          d="M34 16 23 10 12 17v14l11 7 11-6"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        <Circle cx={34.5} cy={16} r={4.5} fill={colors.accent} />
        <Circle cx={34.5} cy={32} r={4.5} fill={colors.accent} />
        <Circle cx={23.5} cy={24} r={3.5} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
