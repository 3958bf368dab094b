import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { spacing } from "../../theme/tokens";
import { Column } from "../ui/Stack";
import { SwitchRow } from "../ui/SwitchRow";
import { FieldError, type FieldProps } from "./Field";

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isDisabled,
}: FieldProps<Values, Output> & { isDisabled?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column style={{ marginVertical: -spacing.sm }}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={field.value}
        onChange={field.onChange}
        isDisabled={isDisabled}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
