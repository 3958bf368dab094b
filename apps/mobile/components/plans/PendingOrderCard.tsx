import type { PlanOrder } from "@crewgrid/api-client";
import Clock from "lucide-react-native/icons/clock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCancelOrderMutation } from "../../hooks/plans/planQueries";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { LabelledValue } from "../ui/LabelledValue";
import { OrderDetails } from "./OrderDetails";

type PendingOrderCardProps = { order: PlanOrder; paymentInstructions: string | null };

export function PendingOrderCard({
  order,
  paymentInstructions,
}: PendingOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const cancellation = useCancelOrderMutation(order.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <Banner
        tone="warning"
        icon={Clock}
        title={t("plans.order.statuses.pending")}
        message={t("plans.order.pendingSummary")}
      />
      <OrderDetails order={order} />
      <LabelledValue
        label={t("plans.order.howToPay")}
        value={paymentInstructions ?? t("plans.order.defaultInstructions")}
      />
      <Button
        variant="neutral"
        size="small"
        label={t("plans.order.cancel")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmWriteSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("plans.order.cancelTitle")}
        message={t("plans.order.cancelMessage", { reference: order.reference })}
        confirmLabel={t("plans.order.cancelConfirm")}
        cancelLabel={t("plans.order.keep")}
        mutation={cancellation}
      />
    </Card>
  );
}
