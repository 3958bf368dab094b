import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one of a group, `checkbox` for a toggle. Both announce `isSelected`. */
  role?: "button" | "radio" | "checkbox";
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  fill?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "button",
  icon,
  trailingIcon,
  isDisabled,
  fill,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "primary" : "default";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, fill && styles.fill]}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radius, sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
  },
  fill: { flexGrow: 1 },
  pill: {
    minHeight: sizes.smallControl,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.background },
  label: { flexShrink: 1 },
}));
