import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { ContentColumn } from "./ContentColumn";

type ScreenFooterProps = { hasBorder?: boolean; children: ReactNode };

/** The bar at the bottom of a detail or form screen. It stacks its children. */
export function ScreenFooter({ hasBorder = true, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, hasBorder && styles.bordered, { paddingBottom: insets.bottom }]}>
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: { backgroundColor: colors.card },
  bordered: { borderTopWidth: 1, borderTopColor: colors.border },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
