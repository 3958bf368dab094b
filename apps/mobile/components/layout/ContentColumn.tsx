import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { sizes, spacing } from "../../theme/tokens";

export const FullWidthContext = createContext(false);

type ContentColumnProps = { children: ReactNode; fill?: boolean; style?: StyleProp<ViewStyle> };

/** Centres its children in the content column on a window that is wider than it. */
export function ContentColumn({ children, fill, style }: ContentColumnProps): ReactElement {
  const isFullWidth = useContext(FullWidthContext);
  return (
    <View style={[!isFullWidth && styles.column, fill && styles.fill, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: sizes.column + 2 * spacing.lg, alignSelf: "center" },
  fill: { flex: 1 },
});
