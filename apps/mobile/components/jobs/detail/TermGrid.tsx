import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { spacing } from "../../../theme/tokens";
import { IconTile } from "../../ui/IconTile";
import { Column, Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import type { JobTerm } from "./jobTerms";

// Window widths in points, at the default text size.
const MIN_WIDTH_FOR_ICONS = 350;
const MIN_WIDTH_FOR_TWO_COLUMNS = 260;

export function TermGrid({ terms }: { terms: readonly JobTerm[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const termWidth = width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS ? "50%" : "100%";
  return (
    <Row wrap align="flex-start" style={{ rowGap: spacing.md }}>
      {terms.map(({ icon, label, value }) => (
        <Row
          key={label}
          accessible
          gap="sm"
          align="flex-start"
          style={{ width: termWidth, flexGrow: 1, paddingRight: spacing.xs }}
        >
          {hasIcons && <IconTile icon={icon} tone="neutral" size={36} />}
          <Column fill>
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
