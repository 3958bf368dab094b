import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/useTheme";
import { Button } from "../ui/Button";
import type { Option } from "../ui/OptionRow";
import type { OptionSheetProps } from "../ui/OptionSheet";
import { Sheet } from "../ui/Sheet";
import { Field } from "./Field";
import { FieldBox } from "./FieldBox";
import { SelectField, type SelectFieldProps } from "./SelectField";

function renderPickerItem({ value, label }: Option): ReactElement {
  return <Picker.Item key={value} value={value} label={label} />;
}

function WheelSheet({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<string>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The wheel rests on its first row without reporting a change, so Done selects that row too.
  const displayedValue = value || (options[0]?.value ?? "");

  function confirmValue(): void {
    onSelect(displayedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} footer={<Button label={t("common.done")} onPress={confirmValue} />}>
      <Picker
        accessibilityLabel={sheetProps.title}
        testID={`picker-${sheetProps.title}`}
        selectedValue={displayedValue}
        onValueChange={(newValue) => onSelect(newValue)}
        itemStyle={{ color: colors.text }}
      >
        {options.map(renderPickerItem)}
      </Picker>
    </Sheet>
  );
}

/** Android's dialog and the browser's `select`, invisible over a box in the app's own style. */
function DropdownField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  ...labelProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const emptyOptions =
    labelProps.isOptional || !selectedOption ? [{ value: "", label: t("forms.notSet") }] : [];
  return (
    <Field {...labelProps} focusRef={ref} error={fieldState.error?.message}>
      <View>
        <View aria-hidden>
          <FieldBox
            text={selectedOption?.label}
            placeholder={placeholder ?? t("forms.choose")}
            isFocused={isFocused}
            isInvalid={fieldState.invalid}
          />
        </View>
        <Picker<string>
          accessibilityLabel={labelProps.label}
          testID={`picker-${labelProps.label}`}
          prompt={labelProps.label}
          selectedValue={selectedOption?.value ?? ""}
          onValueChange={(value) => field.onChange(value || null)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.overlay}
        >
          {[...emptyOptions, ...options].map(renderPickerItem)}
        </Picker>
      </View>
    </Field>
  );
}

/** An enum value on the platform's own picker. An optional field stores `null` when cleared. */
export function PickerField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
): ReactElement {
  return Platform.OS === "ios" ? (
    <SelectField {...props} sheet={WheelSheet} />
  ) : (
    <DropdownField {...props} />
  );
}

const styles = StyleSheet.create({
  // Android drops a fully transparent view from the accessibility tree.
  overlay: {
    position: "absolute",
    width: "100%",
    height: "100%",
    fontSize: 16,
    opacity: Platform.OS === "android" ? 0.01 : 0,
  },
});
