import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing, type Tone } from "../../theme/tokens";
import { CheckMark } from "./Checkbox";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Other names that a search matches, such as aliases. */
  keywords?: readonly string[];
};

type OptionRowProps = Omit<Option, "value" | "keywords"> & {
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  isDisabled?: boolean;
};

/** A whole row that acts as a radio button or a checkbox. */
export function OptionRow({
  label,
  description,
  icon,
  tone,
  isSelected,
  onPress,
  role = "radio",
  isDisabled,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column fill>
        <Text weight={isSelected ? "semibold" : "regular"}>{label}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
