import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { PlanOrderForm } from "../../../../../components/plans/PlanOrderForm";
import { usePlanQuery } from "../../../../../hooks/plans/planQueries";

export default function PlanOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlanQuery(id);
  return (
    <QueryScreen title={t("plans.order.title")} query={query}>
      {(details) => <PlanOrderForm details={details} />}
    </QueryScreen>
  );
}
