import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useIsWideWindow } from "../../theme/useIsWideWindow";

export type PanelProps = { children: ReactNode; isFullHeight: boolean; onClose: () => void };

/** The surface of a `Sheet` in a browser: centred on a wide window, at the bottom of a narrow one. */
export function DialogPanel({ children, isFullHeight, onClose }: PanelProps): ReactElement {
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  return (
    <View style={[styles.container, isWideWindow && styles.centered]}>
      <View
        style={[styles.panel, isWideWindow && styles.dialog, isFullHeight && styles.fullHeight]}
      >
        {children}
      </View>
      {/* Last in the document, so that the initial focus goes to the panel. */}
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  container: { flex: 1, justifyContent: "flex-end" },
  centered: { justifyContent: "center", alignItems: "center" },
  backdrop: {
    position: "absolute",
    inset: 0,
    zIndex: -1,
    cursor: "auto",
    backgroundColor: colors.scrim,
  },
  panel: {
    maxHeight: "90%",
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  dialog: { width: 480, padding: spacing.sm, borderRadius: radius.xl },
  fullHeight: { height: 680 },
}));
