import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const SIZE = 56;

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
  const isWideWindow = useIsWideWindow();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isWideWindow && styles.besideColumn, isDisabled && styles.disabled]}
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
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  besideColumn: { right: spacing.sm - SIZE, bottom: spacing.xl },
  disabled: { backgroundColor: colors.border },
}));
