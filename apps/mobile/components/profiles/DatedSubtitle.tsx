import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

const SEPARATOR_WIDTH = 12;

type DatedSubtitleProps = { text: string; dates: string };

/** "Brent Marine · 2014 – 2018", where the dates wrap as one. Either part may be empty. */
export function DatedSubtitle({ text, dates }: DatedSubtitleProps): ReactElement {
  return (
    <View style={styles.clip}>
      <Row wrap style={styles.parts}>
        {[text, dates].filter(Boolean).map((part, index) => (
          <Row key={index} align="flex-start" style={styles.shrinking}>
            <Text
              aria-hidden
              variant="caption"
              color="secondary"
              align="center"
              style={styles.separator}
            >
              {index > 0 && "·"}
            </Text>
            <Text variant="caption" color="secondary" style={styles.shrinking}>
              {part}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  // Each part starts with a separator, which is clipped when the part starts a line.
  parts: { marginLeft: -SEPARATOR_WIDTH },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
  shrinking: { flexShrink: 1 },
});
