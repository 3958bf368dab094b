import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useRef } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme/tokens";
import { useRefreshControl } from "./useRefreshControl";

/** The scrolling body of a screen: margins, gaps between cards, and pull to refresh. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      // Lets a keyboard scroll content that has no control of its own.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
