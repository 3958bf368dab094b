import { type ReactElement, type Ref, useState } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

type TouchableProps = Omit<PressableProps, "style"> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button by default, with hover and press feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...pressableProps}
      style={({ pressed }) => [style, isHovered && styles.hovered, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.6 },
});
