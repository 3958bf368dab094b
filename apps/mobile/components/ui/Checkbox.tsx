import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      icon={isChecked ? CircleCheck : Circle}
      size={22}
      color={isChecked ? "primary" : "secondary"}
    />
  );
}

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

/** A checkbox with no visible label, for selecting a row that has its own press action. */
export function Checkbox({ label, isChecked, onChange, isDisabled }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      disabled={isDisabled}
      isDimmed={isDisabled}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
