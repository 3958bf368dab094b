import type { PlanDetails, PlanOrder } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatPrice } from "../../utils/prices";
import { joinDetails } from "../../utils/text";
import { formatDate } from "../../utils/time";
import { ScrollContent } from "../layout/ScrollContent";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { CurrentPlanCard } from "./CurrentPlanCard";
import { PendingOrderCard } from "./PendingOrderCard";
import { PremiumBenefits } from "./PremiumBenefits";

function PastOrderRow({ order }: { order: PlanOrder }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={joinDetails(t("plans.order.months", { count: order.termMonths }), formatPrice(order))}
      subtitle={joinDetails(order.reference, formatDate(order.createdAt))}
      trailing={
        <Badge
          label={t(`plans.order.statuses.${order.status}`)}
          tone={order.status === "confirmed" ? "success" : "neutral"}
        />
      }
    />
  );
}

export function PlanOverview({ details }: { details: PlanDetails }): ReactElement {
  const { t } = useTranslation();
  const { company, orders, paymentInstructions } = details;
  const [latestOrder] = orders;
  const pastOrders = orders.filter(({ status }) => status !== "pending");
  return (
    <ScrollContent>
      <CurrentPlanCard company={company} />
      {latestOrder?.status === "pending" && (
        <PendingOrderCard order={latestOrder} paymentInstructions={paymentInstructions} />
      )}
      {latestOrder?.rejectionReason ? (
        <Banner
          tone="error"
          title={t("plans.order.rejectedTitle")}
          message={latestOrder.rejectionReason}
        />
      ) : null}
      <PremiumBenefits plan={company.plan} />
      {pastOrders.length > 0 && (
        <RowGroup title={t("plans.order.history")}>
          {pastOrders.map((order) => (
            <PastOrderRow key={order.id} order={order} />
          ))}
        </RowGroup>
      )}
    </ScrollContent>
  );
}
