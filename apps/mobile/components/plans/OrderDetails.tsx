import type { PlanOrder } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatPrice } from "../../utils/prices";
import { LabelledValue } from "../ui/LabelledValue";
import { Column } from "../ui/Stack";

export function OrderDetails({ order }: { order: PlanOrder }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <LabelledValue label={t("plans.order.reference")} value={order.reference} />
      <LabelledValue label={t("plans.order.amount")} value={formatPrice(order)} />
      <LabelledValue
        label={t("plans.order.term")}
        value={t("plans.order.months", { count: order.termMonths })}
      />
      <LabelledValue
        label={t("plans.order.billedTo")}
        value={[order.billingName, order.billingAddress, order.billingEmail].join("\n")}
      />
    </Column>
  );
}
