import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../../theme/tokens";
import { useIsNarrowWindow } from "../../../theme/useIsNarrowWindow";
import { IconTile } from "../../ui/IconTile";
import { Column, Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import type { JobTerm } from "./jobTerms";

export function TermGrid({ terms }: { terms: readonly JobTerm[] }): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {terms.map(({ icon, label, value }) => (
        <Row key={label} accessible gap="sm" align="flex-start" style={styles.term}>
          {!isNarrowWindow && <IconTile icon={icon} tone="neutral" size={36} />}
          <Column style={styles.text}>
            <Text variant="small" color="secondary">
              {label}
            </Text>
            <Text variant="label" weight="semibold">
              {value}
            </Text>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  // A term that does not fit in one column takes the whole row.
  term: { minWidth: "50%", maxWidth: "100%", paddingRight: spacing.sm },
  text: { flexShrink: 1 },
});
