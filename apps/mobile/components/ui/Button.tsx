import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from "react-native";

import { type ColorName, resolveColor } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  outline: "primary",
  neutral: "default",
  text: "primary",
  danger: "onPrimary",
  dangerText: "error",
} as const satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "small";
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  fill,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = isDisabled ? "secondary" : LABEL_COLORS[variant];
  const hasSurface = variant !== "text" && variant !== "dangerText";
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, fill && styles.fill, style]}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          styles[variant],
          isDisabled && hasSurface && styles.disabled,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />}
        {!isLoading && icon && <Icon icon={icon} size={size === "small" ? 16 : 18} color={color} />}
        <Text
          variant={size === "small" ? "label" : "body"}
          weight="semibold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radius, sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  fill: { flex: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.control, paddingHorizontal: 20, gap: spacing.sm },
  small: { minHeight: sizes.smallControl, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.primary },
  outline: { borderColor: tones.primary.foreground },
  neutral: { borderColor: colors.borderStrong },
  text: { paddingHorizontal: 0 },
  danger: { backgroundColor: colors.danger },
  dangerText: { paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.border, borderColor: "transparent" },
}));
