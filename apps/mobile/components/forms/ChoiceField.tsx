import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { spacing } from "../../theme/tokens";
import { Chip } from "../ui/Chip";
import type { Option } from "../ui/OptionRow";
import { Row } from "../ui/Stack";
import { Field, type FieldProps } from "./Field";

type ChoiceFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly (Pick<Option, "label" | "icon"> & { value: string | number })[];
};

/** One of a few values, all visible as chips. A second press clears an optional field to `null`. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...labelProps} focusRef={ref} error={fieldState.error?.message}>
      <Row wrap role="radiogroup" aria-label={labelProps.label} style={{ columnGap: spacing.sm }}>
        {options.map(({ value, label, icon }) => {
          const isSelected = value === field.value;
          return (
            <Chip
              key={value}
              role="radio"
              label={label}
              icon={icon}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected && labelProps.isOptional ? null : value)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
