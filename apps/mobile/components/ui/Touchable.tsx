import { type ReactElement, type Ref, useState } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { opacity } from "../../theme/tokens";

type TouchableProps = Omit<PressableProps, "style"> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** The disabled look of a control that has no disabled colours of its own. */
  isDimmed?: boolean;
};

type KeyEvent = { key: string; preventDefault: () => void; currentTarget: { click: () => void } };

/** react-native-web presses only a button on Space, but users of these roles expect it too. */
const SPACE_KEY_ROLES: TouchableProps["role"][] = ["checkbox", "radio", "tab"];

function pressOnSpace(event: KeyEvent): void {
  if (event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

/** The base of every control: a button by default, with hover and press feedback. */
export function Touchable({ style, isDimmed, ...pressableProps }: TouchableProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...(Platform.OS === "web" &&
        SPACE_KEY_ROLES.includes(pressableProps.role) && { onKeyDown: pressOnSpace })}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        isDimmed && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: opacity.hovered },
  pressed: { opacity: opacity.pressed },
  dimmed: { opacity: opacity.disabled },
});
