import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type ColorName, resolveColor } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; isFilled?: boolean };

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = "default",
  isFilled,
}: IconProps): ReactElement {
  const resolvedColor = resolveColor(useTheme(), color);
  return (
    <View aria-hidden>
      <Glyph size={size} color={resolvedColor} fill={isFilled ? resolvedColor : "none"} />
    </View>
  );
}
