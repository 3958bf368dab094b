import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { useInputStyles } from "../ui/Input";
import { Text } from "../ui/Text";

type FieldBoxProps = {
  text?: string;
  placeholder: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isFocused?: boolean;
  isInvalid: boolean;
};

/** Looks like a text input and shows a picked value. Its parent makes it pressable. */
export function FieldBox({
  text,
  placeholder,
  icon,
  trailingIcon = ChevronDown,
  isFocused,
  isInvalid,
}: FieldBoxProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <View
      style={[
        inputStyles.frame,
        styles.box,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} size={18} color="secondary" />}
      <Text color={text ? "default" : "secondary"} style={styles.text}>
        {text ?? placeholder}
      </Text>
      <Icon icon={trailingIcon} size={18} color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 14, paddingVertical: spacing.sm },
  text: { flex: 1, fontSize: 16 },
});
