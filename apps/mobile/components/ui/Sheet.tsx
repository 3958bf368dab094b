import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { IconButton } from "./IconButton";
import { usePlatformViews } from "./platformViews";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { ModalToastHost } from "./ToastHost";

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Buttons that stay visible under the scrolling content, stacked. */
  footer?: ReactNode;
  /** For content that scrolls by itself: the sheet takes a fixed height and adds no scroll view. */
  isFullHeight?: boolean;
};

/**
 * A bottom sheet on a phone and a dialog on a wide window. `Modal` supplies Android back, Escape
 * and the focus trap, and keeps the caller's React context, which a portal would lose.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  children,
  footer,
  isFullHeight = false,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { SheetPanel } = usePlatformViews();
  // iOS dismisses whatever a closing modal presents, so a sheet mounts one render after its
  // predecessor unmounts.
  const isDeferredOpen = useDeferredValue(isOpen, false);
  if (!isOpen || !isDeferredOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={Platform.OS === "web" ? title : undefined}
      onRequestClose={onClose}
    >
      <SheetPanel isFullHeight={isFullHeight} onClose={onClose}>
        <Row gap="sm" style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon={X}
            iconSize={20}
            color="secondary"
            label={t("common.close")}
            onPress={onClose}
          />
        </Row>
        {isFullHeight ? (
          <Column fill gap="sm" style={styles.fixedContent}>
            {children}
          </Column>
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </SheetPanel>
      {Platform.OS !== "ios" && <ModalToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  title: { flex: 1 },
  fixedContent: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
});
