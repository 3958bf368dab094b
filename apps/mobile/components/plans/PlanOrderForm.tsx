import type { PlanDetails, PlanPrice } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { MAX_BILLING_ADDRESS_LENGTH, usePlanOrderForm } from "../../hooks/plans/planQueries";
import { useGoBack } from "../../hooks/useGoBack";
import { t } from "../../i18n";
import { formatPrice } from "../../utils/prices";
import { showSuccessToast } from "../../utils/toast";
import { EmailField } from "../forms/EmailField";
import { Field } from "../forms/Field";
import { TextField } from "../forms/TextField";
import { FormScreen } from "../layout/FormScreen";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";

/** The price of a term, and what it saves against paying month by month. */
function describePrice(price: PlanPrice, prices: PlanPrice[]): string {
  const monthlyAmount = prices.find(({ termMonths }) => termMonths === 1)?.amount ?? 0;
  const savedAmount = monthlyAmount * price.termMonths - price.amount;
  if (savedAmount <= 0) return formatPrice(price);
  return t("plans.order.saving", {
    price: formatPrice(price),
    saving: formatPrice({ ...price, amount: savedAmount }),
  });
}

export function PlanOrderForm({ details }: { details: PlanDetails }): ReactElement {
  const { company, prices } = details;
  const goBack = useGoBack(`/companies/${company.id}/plan`);
  const { form, submit, isSubmitting } = usePlanOrderForm(details, () => {
    showSuccessToast(t("plans.order.placed"));
    goBack();
  });
  const { control } = form;
  const { field: term } = useController({ control, name: "termMonths" });
  return (
    <FormScreen
      title={t(company.planExpiresAt ? "plans.order.renewTitle" : "plans.order.title")}
      submitLabel={t("plans.order.submit")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Field label={t("plans.order.term")} hint={t("plans.paidByInvoice")}>
        <View role="radiogroup" aria-label={t("plans.order.term")}>
          <RowGroup>
            {prices.map((price) => (
              <OptionRow
                key={price.termMonths}
                label={t("plans.order.months", { count: price.termMonths })}
                description={describePrice(price, prices)}
                isSelected={price.termMonths === term.value}
                onPress={() => term.onChange(price.termMonths)}
              />
            ))}
          </RowGroup>
        </View>
      </Field>
      <TextField
        control={control}
        name="billingName"
        label={t("plans.order.billingName")}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("billingEmail")}
      />
      <EmailField
        control={control}
        name="billingEmail"
        label={t("plans.order.billingEmail")}
        hint={t("plans.order.billingEmailHint")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("billingAddress")}
      />
      <TextField
        multiline
        control={control}
        name="billingAddress"
        label={t("plans.order.billingAddress")}
        placeholder={t("plans.order.billingAddressPlaceholder")}
        autoComplete="street-address"
        maxLength={MAX_BILLING_ADDRESS_LENGTH}
      />
    </FormScreen>
  );
}
