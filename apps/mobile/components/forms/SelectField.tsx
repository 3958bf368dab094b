import { type ComponentType, type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { Option } from "../ui/OptionRow";
import { OptionSheet, type OptionSheetProps } from "../ui/OptionSheet";
import { Touchable } from "../ui/Touchable";
import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";

export type SelectFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option[];
  placeholder?: string;
};

/** One value from a sheet of options. An optional field can be cleared, which stores `null`. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  sheet: ChoiceSheet = OptionSheet,
  ...labelProps
}: SelectFieldProps<Values, Output> & {
  sheet?: ComponentType<OptionSheetProps<string>>;
}): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { label, isOptional } = labelProps;
  const selectedOption = options.find((option) => option.value === field.value);
  const clearOptions = isOptional ? [{ value: "", label: t("forms.notSet") }] : [];

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field {...labelProps} focusRef={ref} error={fieldState.error?.message}>
      <Touchable
        aria-label={
          selectedOption
            ? t("common.labelWithValue", { label, value: selectedOption.label })
            : label
        }
        onPress={openSheet}
      >
        <FieldBox
          text={selectedOption?.label}
          icon={selectedOption?.icon}
          placeholder={placeholder ?? t("forms.choose")}
          isInvalid={fieldState.invalid}
        />
      </Touchable>
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[...clearOptions, ...options]}
        value={field.value}
        onSelect={(value) => field.onChange(value || null)}
      />
    </Field>
  );
}
