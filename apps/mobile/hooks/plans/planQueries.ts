import {
  cancelPlanOrder,
  createPlanOrder,
  type CreatePlanOrderRequest,
  getCompanyConsoleOptions,
  getCompanyPlanOptions,
  type PlanDetails,
  type PlanOrder,
} from "@crewgrid/api-client";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { t } from "../../i18n";
import { emailSchema, MAX_NAME_LENGTH, createRequiredTextSchema } from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useCurrentUser } from "../useCurrentUser";
import { useInvalidateQueries } from "../useInvalidateQueries";

export const MAX_BILLING_ADDRESS_LENGTH = 500;

const orderSchema = z.object({
  termMonths: z.number(),
  billingName: createRequiredTextSchema(MAX_NAME_LENGTH, t("plans.order.billingNameRequired")),
  billingEmail: emailSchema,
  billingAddress: createRequiredTextSchema(
    MAX_BILLING_ADDRESS_LENGTH,
    t("plans.order.billingAddressRequired"),
  ),
});

/** Also refreshes the queries that embed the plan, because a moderator changes it at any time. */
export function usePlanQuery(companyId: string): UseQueryResult<PlanDetails> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const query = useQuery(getCompanyPlanOptions({ client, path: { id: companyId } }));
  const planExpiresAt = query.data?.company.planExpiresAt;

  const invalidateDependentQueries = useEffectEvent(() => {
    const { queryKey } = getCompanyConsoleOptions({ client, path: { id: companyId } });
    if (queryClient.getQueryData(queryKey)?.company.planExpiresAt !== planExpiresAt) {
      invalidateQueries("getCompanyConsole", "listMyCompanies", "listManagedJobs", "getJob");
    }
  });
  useEffect(() => {
    if (planExpiresAt) invalidateDependentQueries();
  }, [planExpiresAt]);

  return query;
}

/** Returns a function that shows a company's latest order without a round trip. */
function useCacheLatestOrder(): (order: PlanOrder) => void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  return (order) => {
    const { queryKey } = getCompanyPlanOptions({ client, path: { id: order.company.id } });
    queryClient.setQueryData(
      queryKey,
      (details) =>
        details && {
          ...details,
          orders: [order, ...details.orders.filter(({ id }) => id !== order.id)],
        },
    );
    invalidateQueries("getCompanyConsole");
  };
}

export function usePlanOrderForm(
  { company, orders: [latestOrder] }: PlanDetails,
  onPlaced: () => void,
): ApiForm<CreatePlanOrderRequest> {
  const { email } = useCurrentUser();
  const cacheLatestOrder = useCacheLatestOrder();
  return useApiForm({
    schema: orderSchema,
    defaultValues: {
      termMonths: latestOrder?.termMonths ?? 1,
      billingName: latestOrder?.billingName || company.name,
      billingEmail: latestOrder?.billingEmail || email,
      billingAddress: latestOrder?.billingAddress ?? "",
    },
    draftKey: `planOrder:${company.id}`,
    send: (body, request) => createPlanOrder({ ...request, path: { id: company.id }, body }),
    onSuccess: ({ data: order }) => {
      cacheLatestOrder(order);
      onPlaced();
    },
  });
}

export function useCancelOrderMutation(id: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const cacheLatestOrder = useCacheLatestOrder();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => cancelPlanOrder({ client, path: { id } }),
    onSuccess: ({ data: order }) => cacheLatestOrder(order),
    // A refusal can mean that a moderator has decided the order.
    onError: () => invalidateQueries("getCompanyPlan"),
  });
}
