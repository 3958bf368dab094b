import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LinkedText } from "./LinkedText";
import { Row } from "./Stack";
import { Text } from "./Text";

type LabelledValueProps = { label: string; value: string };

/** One line of a record's details. The value can be selected, and its web addresses open. */
export function LabelledValue({ label, value }: LabelledValueProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Text variant="label" weight="regular" color="secondary" style={styles.label}>
        {label}
      </Text>
      <LinkedText selectable variant="label" text={value} style={styles.value} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: "28%", minWidth: 84, maxWidth: 140 },
  // Without `minWidth`, a browser does not wrap a long address.
  value: { flex: 1, minWidth: 0 },
});
