import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { Row } from "./Stack";

/**
 * A row of chips for a container with the screen margin, such as a list header. It scrolls from
 * edge to edge, and wraps on a wide window, where a mouse cannot scroll sideways.
 */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const isWideWindow = useIsWideWindow();
  if (isWideWindow) {
    return (
      <Row wrap style={styles.wrapped}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// The negative vertical margin offsets the touch target, which is taller than the visible pill.
const styles = StyleSheet.create({
  wrapped: { columnGap: spacing.sm, marginVertical: -spacing.xs },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
