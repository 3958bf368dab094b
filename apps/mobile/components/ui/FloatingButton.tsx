import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type FloatingButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
};

/** The main action of a tab. Render it after the list, whose bottom padding keeps clear of it. */
export function FloatingButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={24} color={isDisabled ? "secondary" : "onPrimary"} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  disabled: { backgroundColor: colors.border },
}));
