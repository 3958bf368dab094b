import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { spacing } from "../../theme/tokens";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { usePlatformViews } from "../ui/platformViews";
import { ContentColumn } from "./ContentColumn";

export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

type FormScrollViewProps = { footerHeight: number; isLocked?: boolean; children: ReactNode };

/** The fields of a `FormScreen`. It keeps the focused one clear of the keyboard and the footer. */
export function FormScrollView({
  footerHeight,
  isLocked,
  children,
}: FormScrollViewProps): ReactElement {
  const { KeyboardAwareScrollView } = usePlatformViews();
  const isWideWindow = useIsWideWindow();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  function scrollToField(field: View): void {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - spacing.lg, animated: false }),
    );
  }

  return (
    <View style={isWideWindow ? styles.fitContent : styles.fill}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false}>
          <ContentColumn style={styles.fields}>
            <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
          </ContentColumn>
          {/* With `pointerEvents="none"`, iOS could not focus the field that the server refuses. */}
          {isLocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On a tall desktop window, the button follows a short form instead of sitting far below it.
  fitContent: { flexShrink: 1 },
  fields: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
});
