import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";

const AVATAR_SIZE = 48;

/** Content under a `MemberRow` or `CompanyRow`, from the name to the end of the row. */
export function MemberRowFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

// The negative margin offsets most of the row's bottom padding.
const styles = StyleSheet.create({
  footer: { marginTop: -10, marginLeft: AVATAR_SIZE + spacing.md, paddingBottom: spacing.md },
});
