import type { PlanDetails } from "@crewgrid/api-client";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../../api/errors";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { PlanOverview } from "../../../../components/plans/PlanOverview";
import { CardsSkeleton } from "../../../../components/skeletons/CardsSkeleton";
import { QueryView } from "../../../../components/states/QueryView";
import { Button } from "../../../../components/ui/Button";
import { Text } from "../../../../components/ui/Text";
import { usePlanQuery } from "../../../../hooks/plans/planQueries";
import { formatPrice } from "../../../../utils/prices";
import { joinDetails } from "../../../../utils/text";

function OrderFooter({ details: { company, prices } }: { details: PlanDetails }): ReactElement {
  const { t } = useTranslation();
  const priceLabels = prices.map((price) =>
    t("plans.termPrice", { count: price.termMonths, price: formatPrice(price) }),
  );
  return (
    <>
      <Text variant="caption" color="secondary" align="center">
        {joinDetails(...priceLabels)}
      </Text>
      <Button
        label={t(company.planExpiresAt ? "plans.order.renewTitle" : "plans.order.title")}
        onPress={() => router.push(`/companies/${company.id}/order`)}
      />
    </>
  );
}

export default function CompanyPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlanQuery(id);
  const loadedDetails = getAvailableData(query);
  const canOrder = loadedDetails !== undefined && loadedDetails.orders[0]?.status !== "pending";
  return (
    <DetailScreen
      title={t("plans.title")}
      footer={canOrder && <OrderFooter details={loadedDetails} />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton leading="square" />}>
        {(details) => <PlanOverview details={details} />}
      </QueryView>
    </DetailScreen>
  );
}
