import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Touchable } from "./Touchable";

type CardProps = {
  children: ReactNode;
  /** Makes the card one button, so `children` must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** An `IconButton` for the top corner, rendered outside the pressable area. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  onPress,
  accessibilityLabel,
  action,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const card = onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
  if (!action) return card;
  return (
    <View>
      {card}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  action: { position: "absolute", top: 5, right: 5 },
}));
