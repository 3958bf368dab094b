import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { paySchema } from "../../../hooks/jobs/jobFormSchema";
import { CURRENCY_OPTIONS, PAY_PERIOD_OPTIONS } from "../../../utils/jobs/options";
import { formatPayRate } from "../../../utils/jobs/pay";
import { ChoiceField } from "../../forms/ChoiceField";
import { SelectField } from "../../forms/SelectField";
import { TextField } from "../../forms/TextField";
import { Column, Row } from "../../ui/Stack";
import type { JobFieldsProps } from "./JobFields";

export function PayFields({ control }: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control, name: "pay" });
  const pay = paySchema.safeParse(values).data;
  const hasAmount = values.minAmount !== "" || values.maxAmount !== "";
  return (
    <>
      <Row gap="md" align="flex-start">
        {(["minAmount", "maxAmount"] as const).map((name) => (
          <Column fill key={name}>
            <TextField
              isOptional
              control={control}
              name={`pay.${name}`}
              label={t(`jobs.editor.${name}`)}
              inputMode="decimal"
            />
          </Column>
        ))}
      </Row>
      <SelectField
        isOptional={!hasAmount}
        control={control}
        name="pay.currency"
        label={t("jobs.editor.currency")}
        options={CURRENCY_OPTIONS}
      />
      <ChoiceField
        isOptional={!hasAmount}
        control={control}
        name="pay.period"
        label={t("jobs.editor.period")}
        options={PAY_PERIOD_OPTIONS}
        hint={pay ? t("jobs.editor.payPreview", { rate: formatPayRate(pay) }) : undefined}
      />
    </>
  );
}
