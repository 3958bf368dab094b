import Receipt from "lucide-react-native/icons/receipt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DecisionCard } from "../../../components/companies/DecisionCard";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ModerationEmptyState } from "../../../components/moderation/ModerationEmptyState";
import { OrderDetails } from "../../../components/plans/OrderDetails";
import { CardsSkeleton } from "../../../components/skeletons/CardsSkeleton";
import { PagedList } from "../../../components/states/PagedList";
import { usePlanOrdersQuery } from "../../../hooks/companies/decisionQueries";

export default function PlanOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePlanOrdersQuery();
  return (
    <DetailScreen title={t("companies.decisions.planOrder.queueTitle")}>
      <PagedList
        query={query}
        getKey={(order) => order.id}
        renderItem={(order) => (
          <DecisionCard key={order.id} kind="planOrder" request={order}>
            <OrderDetails order={order} />
          </DecisionCard>
        )}
        skeleton={<CardsSkeleton leading="square" />}
        emptyState={
          <ModerationEmptyState
            icon={Receipt}
            tone="success"
            title={t("companies.decisions.planOrder.emptyTitle")}
            message={t("companies.decisions.planOrder.emptyMessage")}
          />
        }
      />
    </DetailScreen>
  );
}
