import type { ReactElement } from "react";

import { splitDescription } from "../../../utils/jobs/description";
import { LinkedText } from "../../ui/LinkedText";
import { Column, Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";

/** Plain text, in which list items have a hanging indent. */
export function JobDescription({ text }: { text: string }): ReactElement {
  return (
    <Column gap="sm">
      {splitDescription(text).map((block, index) => (
        <Row key={index} gap="sm" align="flex-start">
          {block.isListItem && (
            <Text aria-hidden color="secondary">
              •
            </Text>
          )}
          <LinkedText selectable text={block.text} style={{ flex: 1 }} />
        </Row>
      ))}
    </Column>
  );
}
