import type { ReactElement } from "react";

import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type DatedSubtitleProps = { text: string; dates: string };

/** "Brent Marine · 2014 – 2018", where the dates wrap as one. Either part may be empty. */
export function DatedSubtitle({ text, dates }: DatedSubtitleProps): ReactElement {
  const parts = text && dates ? [`${text} · `, dates] : [text, dates].filter(Boolean);
  return (
    <Row wrap>
      {parts.map((part) => (
        <Text key={part} variant="caption" color="secondary" style={{ flexShrink: 1 }}>
          {part}
        </Text>
      ))}
    </Row>
  );
}
