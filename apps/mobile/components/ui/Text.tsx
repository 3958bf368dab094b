import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, resolveColor } from "../../theme/colors";
import {
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
} from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
};

export function Text({
  variant = "body",
  color = "default",
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: resolveColor(theme, color) },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
