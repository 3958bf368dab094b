import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { type ColorName, resolveColor } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = { plain: "default", outline: "primary", primary: "onPrimary" } as const;

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  iconSize?: number;
  /** An unread count, shown as a badge and appended to `label`. */
  count?: number;
  isFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  iconSize = 22,
  count = 0,
  isFilled,
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const iconColor = isDisabled ? "secondary" : (color ?? ICON_COLORS[variant]);
  const hasSurface = variant !== "plain";
  return (
    <Touchable
      aria-label={count > 0 ? t("common.labelWithUnreadCount", { label, count }) : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled && !hasSurface}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && hasSurface && styles.disabled, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={resolveColor(theme, iconColor)} />
      ) : (
        <Icon icon={icon} size={iconSize} color={iconColor} isFilled={isFilled} />
      )}
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radius, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  plain: {},
  outline: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: tones.primary.foreground,
  },
  primary: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.border, borderColor: "transparent" },
  count: { position: "absolute", top: 2, right: 1 },
}));
