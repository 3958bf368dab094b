import {
  dismissReports,
  getModerationCountsOptions,
  hideReportedContent,
  listModerationActionsOptions,
  listReportCasesOptions,
  type ModerationAction,
  type ModerationCounts,
  type ReportCase,
  type ReportStatus,
  undoReportDecision,
  zReportCase,
} from "@crewgrid/api-client";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import { t } from "../../i18n";
import { showSuccessToast } from "../../utils/toast";
import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";

const DECISION_ROUTES = {
  hide: hideReportedContent,
  dismiss: dismissReports,
  undo: undoReportDecision,
};

const hideableSchema = z.object({ id: z.string(), hidden: z.boolean() });

export function useModerationCountsQuery(): UseQueryResult<ModerationCounts> {
  return useQuery(getModerationCountsOptions({ client: useApiClient() }));
}

export function useReportCasesQuery(status: ReportStatus): PagedQuery<ReportCase> {
  return usePagedQuery(listReportCasesOptions({ client: useApiClient(), query: { status } }));
}

export function useModerationActionsQuery(): PagedQuery<ModerationAction> {
  return usePagedQuery(listModerationActionsOptions({ client: useApiClient() }));
}

export function useCaseDecisionMutation(
  { id, targetId, targetType }: ReportCase,
  decision: keyof typeof DECISION_ROUTES,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const { removeRecord: removeCase } = useRecordCache(zReportCase);
  const { updateRecord: updateTarget } = useRecordCache(hideableSchema);
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => DECISION_ROUTES[decision]({ client, path: { id } }),
    onSuccess: () => {
      const noun = t(`moderation.targetNouns.${targetType}`);
      showSuccessToast(t(`moderation.reports.decided.${decision}`, { noun }));
      updateTarget(targetId, (target) => ({ ...target, hidden: decision === "hide" }));
      removeCase(id);
    },
    // A refusal can mean that another moderator has decided the case.
    onSettled: () =>
      invalidateQueries("listReportCases", "getModerationCounts", "listModerationActions"),
  });
}
