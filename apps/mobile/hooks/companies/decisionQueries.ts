import {
  approveVerificationRequest,
  confirmPlanOrder,
  listPlanOrdersOptions,
  listVerificationRequestsOptions,
  type PlanOrder,
  type RejectionRequest,
  rejectPlanOrder,
  rejectVerificationRequest,
  type VerificationRequest,
  zPlanOrder,
  zVerificationRequest,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { z } from "zod";

import { t } from "../../i18n";
import { createRequiredTextSchema } from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";

const DECISION_ROUTES = {
  planOrder: { approve: confirmPlanOrder, reject: rejectPlanOrder },
  verification: { approve: approveVerificationRequest, reject: rejectVerificationRequest },
};

/** A company's request that awaits a moderator. */
export type DecisionTarget = { kind: keyof typeof DECISION_ROUTES; id: string };

export const MAX_REJECTION_REASON_LENGTH = 1_000;

const rejectionSchema = z.object({
  reason: createRequiredTextSchema(
    MAX_REJECTION_REASON_LENGTH,
    t("companies.decisions.reasonRequired"),
  ),
});

const QUEUE_QUERIES = [
  "listPlanOrders",
  "listVerificationRequests",
  "getModerationCounts",
] as const;

const queueItemSchema = z.union([zPlanOrder, zVerificationRequest]);

export function usePlanOrdersQuery(): PagedQuery<PlanOrder> {
  return usePagedQuery(listPlanOrdersOptions({ client: useApiClient() }));
}

export function useVerificationRequestsQuery(): PagedQuery<VerificationRequest> {
  return usePagedQuery(listVerificationRequestsOptions({ client: useApiClient() }));
}

function useRemoveFromQueue(): (id: string) => void {
  const { removeRecord } = useRecordCache(queueItemSchema);
  const invalidateQueries = useInvalidateQueries();
  return (id) => {
    removeRecord(id);
    invalidateQueries(...QUEUE_QUERIES);
  };
}

export function useApprovalMutation(
  { kind, id }: DecisionTarget,
  onApproved: () => void,
): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const removeFromQueue = useRemoveFromQueue();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: async () => {
      await DECISION_ROUTES[kind].approve({ client, path: { id } });
    },
    onSuccess: () => {
      onApproved();
      removeFromQueue(id);
    },
    // A refusal can mean that the request was cancelled, or that another moderator has decided it.
    onError: () => invalidateQueries(...QUEUE_QUERIES),
  });
}

export function useRejectionForm(
  { kind, id }: DecisionTarget,
  onRejected: () => void,
): ApiForm<RejectionRequest> {
  const removeFromQueue = useRemoveFromQueue();
  return useApiForm({
    schema: rejectionSchema,
    defaultValues: { reason: "" },
    draftKey: `rejection:${id}`,
    send: async (body, { client }) => {
      await DECISION_ROUTES[kind].reject({ client, path: { id }, body });
    },
    onSuccess: () => {
      onRejected();
      removeFromQueue(id);
    },
  });
}
