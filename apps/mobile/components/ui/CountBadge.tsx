import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = { count: number; style?: StyleProp<ViewStyle> };

/** An amber unread count. Renders nothing at zero. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="small"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11 },
}));
