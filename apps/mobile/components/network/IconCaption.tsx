import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../theme/colors";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type IconCaptionProps = { icon: LucideIcon; text: string; color?: ColorName };

/** A caption with a small icon beside its first line. */
export function IconCaption({ icon, text, color = "secondary" }: IconCaptionProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <View style={styles.icon}>
        <Icon icon={icon} size={14} color={color} />
      </View>
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 }, text: { flex: 1 } });
