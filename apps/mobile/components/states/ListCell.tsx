import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Divider } from "../ui/Divider";

export type ListVariant = "cards" | "rows";

type ListCellProps = {
  variant: ListVariant;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** Spaces a card from the next, or draws one row's slice of the card that holds every row. */
export function ListCell({ variant, isFirst, isLast, children }: ListCellProps): ReactElement {
  const styles = useStyles();
  if (variant === "cards") return <View style={!isLast && styles.card}>{children}</View>;
  return (
    <View
      style={[styles.row, isFirst && styles.firstRow, isLast ? styles.lastRow : styles.overlap]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  card: { paddingBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // FlashList ignores a height change of up to 1 px, which would leave a gap between two rows.
  overlap: { paddingBottom: 1, marginBottom: -1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
