import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";

import { opacity } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { ListRow, type ListRowProps } from "./ListRow";

type ToggleProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The platform's switch in the theme's colours. `label` is read by screen readers. */
export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      style={isDisabled && { opacity: opacity.disabled }}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      thumbColor={colors.onPrimary}
      {...(Platform.OS === "web" && { activeThumbColor: colors.onPrimary })}
    />
  );
}

type SwitchRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone"> &
  Omit<ToggleProps, "label">;

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDisabled ? "secondary" : "default"}
      trailing={
        <Toggle label={rowProps.title} value={value} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
