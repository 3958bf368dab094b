import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { Input, type InputProps } from "../ui/Input";
import { CharacterCount } from "./CharacterCount";
import { Field, type FieldProps } from "./Field";

const MULTILINE_MIN_HEIGHT = 132;

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, "value" | "ref" | "maxLength"> & {
    /** Shows a count of code points. Longer text is kept, and the form's schema refuses it. */
    maxLength?: number;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  maxLength,
  onChangeText,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const text: string = field.value ?? "";
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
      accessory={maxLength !== undefined && <CharacterCount text={text} maxLength={maxLength} />}
    >
      <Input
        aria-label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        // The default blurs first, which closes and reopens the keyboard between two fields.
        submitBehavior={inputProps.enterKeyHint === "next" ? "submit" : undefined}
        {...inputProps}
        ref={ref}
        value={text}
        isInvalid={fieldState.invalid}
        onChangeText={(newText) => {
          field.onChange(newText);
          onChangeText?.(newText);
        }}
        onBlur={(event) => {
          field.onBlur();
          onBlur?.(event);
        }}
        style={[inputProps.multiline && { minHeight: MULTILINE_MIN_HEIGHT }, style]}
      />
    </Field>
  );
}
