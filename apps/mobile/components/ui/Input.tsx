import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import {
  Platform,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { fontFamilies } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** An `IconButton` inside the frame. */
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
};

/** A themed text input with no label. Forms use `TextField`, which binds it to react-hook-form. */
export function Input({
  isInvalid,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, scheme, tones } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.frame, frameStyle, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colors.textSecondary}
        cursorColor={tones.primary.foreground}
        keyboardAppearance={scheme}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createThemedStyles(({ colors, tones, spacing, radius, sizes }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: tones.primary.foreground },
  invalid: { borderColor: tones.error.foreground },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: fontFamilies.regular,
    // Mobile Safari zooms the page when a focused input's text is under 16 px.
    fontSize: 16,
    color: colors.text,
    // The frame's border shows focus in place of the browser's outline.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    paddingVertical: spacing.md,
    lineHeight: 22,
    verticalAlign: "top",
    // A textarea grows with its text only on request; a phone's input always does.
    ...(Platform.OS === "web" && { fieldSizing: "content" }),
  },
}));
