import Calendar from "lucide-react-native/icons/calendar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../hooks/usePlatform";
import { sizes } from "../../theme/tokens";
import { typography } from "../../theme/typography";
import {
  type DatePrecision,
  formatPartialDate,
  getDatePrecision,
  getPeriodStart,
  toPartialDate,
} from "../../utils/partialDate";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { OptionSheet } from "../ui/OptionSheet";
import { Column, Row } from "../ui/Stack";
import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";

/** Keeps the label's line as tall with the Clear button as without it. */
const CLEAR_BUTTON_MARGIN = (typography.label.lineHeight - sizes.touchTarget) / 2;

type PrecisionChipProps = {
  fieldLabel: string;
  precisions: readonly DatePrecision[];
  /** Shown in each precision as an example. */
  date: Date | null;
  value: DatePrecision;
  onChange: (precision: DatePrecision) => void;
};

function PrecisionChip({
  fieldLabel,
  precisions,
  date,
  value,
  onChange,
}: PrecisionChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("forms.date.precision", { label: fieldLabel });
  const options = precisions.map((precision) => ({
    value: precision,
    label: t(`forms.date.${precision}`),
    description: formatPartialDate(toPartialDate(date ?? new Date(), precision)),
  }));
  return (
    <>
      <Chip
        label={t(`forms.date.${value}`)}
        accessibilityLabel={title}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  /** The selectable precisions. The first applies to a new date. */
  precisions?: readonly [DatePrecision, ...DatePrecision[]];
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  /** `YYYY-MM-DD`. */
  maximumDate?: string;
};

/** A partial date on the platform's date picker. The form holds `null` while it is empty. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  precisions = ["day"],
  minimumDate,
  maximumDate,
  ...labelProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [preferredPrecision, setPreferredPrecision] = useState(precisions[0]);
  // The picker keeps the day that was picked, although a month or a year is all that is stored.
  const [pickedDay, setPickedDay] = useState<string>();

  const value: string | null = field.value || null;
  const precision = value ? getDatePrecision(value) : preferredPrecision;
  const date = value ? getPeriodStart(pickedDay?.startsWith(value) ? pickedDay : value) : null;

  function changeDay(day: string | null): void {
    setPickedDay(day ?? undefined);
    field.onChange(day ? toPartialDate(getPeriodStart(day), precision) : null);
  }

  function changePrecision(newPrecision: DatePrecision): void {
    setPreferredPrecision(newPrecision);
    if (!date) return;
    setPickedDay(toPartialDate(date, "day"));
    field.onChange(toPartialDate(date, newPrecision));
  }

  const clearButton = labelProps.isOptional && value !== null && (
    <Button
      variant="text"
      size="small"
      label={t("common.clear")}
      accessibilityLabel={t("common.clearNamed", { name: labelProps.label })}
      onPress={() => changeDay(null)}
      style={{ marginVertical: CLEAR_BUTTON_MARGIN }}
    />
  );

  return (
    <Field {...labelProps} accessory={clearButton} focusRef={ref} error={fieldState.error?.message}>
      <Row gap="sm">
        <Column fill>
          <DatePicker
            value={date && toPartialDate(date, "day")}
            onChange={changeDay}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            accessibilityLabel={labelProps.label}
          >
            <FieldBox
              text={value ? formatPartialDate(value) : undefined}
              placeholder={t("forms.date.choose")}
              trailingIcon={Calendar}
              isInvalid={fieldState.invalid}
            />
          </DatePicker>
        </Column>
        {precisions.length > 1 && (
          <PrecisionChip
            fieldLabel={labelProps.label}
            precisions={precisions}
            date={date}
            value={precision}
            onChange={changePrecision}
          />
        )}
      </Row>
    </Field>
  );
}
