import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { fontFamilies } from "../../theme/typography";
import { TextField, type TextFieldProps } from "./TextField";

/** The eight-character code from an email. */
export function CodeField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 54,
    fontFamily: fontFamilies.semibold,
    fontSize: 22,
    letterSpacing: 4,
    textAlign: "center",
  },
});
