import { type ReactElement, useEffect } from "react";
import { type FieldPath, type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PeriodValues } from "../../../hooks/profiles/sections/entryRules";
import { DateField } from "../../forms/DateField";
import { SwitchField } from "../../forms/SwitchField";

export const MONTH_OR_YEAR = ["month", "year"] as const;

type PeriodFieldsProps<Values extends PeriodValues, Content> = {
  form: UseFormReturn<Values, unknown, Content>;
  isCurrentLabel: string;
  endDateHint?: string;
};

/** A start date, and either an end date or the switch that marks the entry as current. */
export function PeriodFields<Values extends PeriodValues, Content>({
  form: { control, trigger },
  isCurrentLabel,
  endDateHint,
}: PeriodFieldsProps<Values, Content>): ReactElement {
  const { t } = useTranslation();
  // TypeScript cannot resolve the field paths of a generic form.
  const startDateName = "startDate" as FieldPath<Values>;
  const endDateName = "endDate" as FieldPath<Values>;
  const isCurrentName = "isCurrent" as FieldPath<Values>;
  const startDate = useWatch({ control, name: startDateName });
  const isCurrent = useWatch({ control, name: isCurrentName });
  const { isSubmitted } = useFormState({ control });

  // A corrected start date also clears the error on the end date.
  useEffect(() => {
    if (isSubmitted) void trigger(endDateName);
  }, [startDate, isSubmitted, trigger, endDateName]);

  return (
    <>
      <DateField
        control={control}
        name={startDateName}
        label={t("profiles.editor.startDate")}
        precisions={MONTH_OR_YEAR}
      />
      <SwitchField control={control} name={isCurrentName} label={isCurrentLabel} />
      {!isCurrent && (
        <DateField
          control={control}
          name={endDateName}
          label={t("profiles.editor.endDate")}
          hint={endDateHint}
          precisions={MONTH_OR_YEAR}
        />
      )}
    </>
  );
}
