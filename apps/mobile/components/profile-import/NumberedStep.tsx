import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type NumberedStepProps = { stepNumber: number; text: string };

export function NumberedStep({ stepNumber, text }: NumberedStepProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.marker}>
        <Text variant="small" weight="semibold" color="primary">
          {stepNumber}
        </Text>
      </View>
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ tones, radius }) => ({
  marker: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: tones.primary.background,
  },
  text: { flex: 1 },
}));
