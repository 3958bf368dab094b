import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { SectionHeader } from "./SectionHeader";

type RowGroupProps = { title?: string; action?: ReactNode; children: ReactNode };

/** One card of rows with dividers between them, under an optional title. */
export function RowGroup({ title, action, children }: RowGroupProps): ReactElement {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <View style={styles.header}>
          <SectionHeader title={title} action={action} />
        </View>
      )}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {(index > 0 || title !== undefined) && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  header: { paddingVertical: spacing.md },
});
