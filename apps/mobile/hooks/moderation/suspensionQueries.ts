import {
  listSuspensionsOptions,
  type MemberSummary,
  restoreMember,
  suspendMember,
  type SuspendMemberRequest,
  type Suspension,
  zSuspension,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { z } from "zod";

import { t } from "../../i18n";
import { showSuccessToast } from "../../utils/toast";
import { createRequiredTextSchema } from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";

export const MAX_SUSPENSION_REASON_LENGTH = 500;

const AFFECTED_QUERIES = ["listSuspensions", "listReportCases", "listModerationActions"] as const;

const suspensionSchema = z.object({
  reason: createRequiredTextSchema(
    MAX_SUSPENSION_REASON_LENGTH,
    t("moderation.suspensions.reasonRequired"),
  ),
});

export function useSuspensionsQuery(): PagedQuery<Suspension> {
  return usePagedQuery(listSuspensionsOptions({ client: useApiClient() }));
}

export function useSuspensionForm(
  { userId, name }: MemberSummary,
  onSuspended: () => void,
): ApiForm<SuspendMemberRequest> {
  const invalidateQueries = useInvalidateQueries();
  return useApiForm({
    schema: suspensionSchema,
    defaultValues: { reason: "" },
    draftKey: `suspension:${userId}`,
    send: (body, { client }) => suspendMember({ client, path: { userId }, body }),
    onSuccess: () => {
      showSuccessToast(t("moderation.suspensions.suspended", { name }));
      invalidateQueries(...AFFECTED_QUERIES);
      onSuspended();
    },
  });
}

export function useRestoreMemberMutation({
  userId,
  name,
}: MemberSummary): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zSuspension, "userId");
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => restoreMember({ client, path: { userId } }),
    onSuccess: () => {
      showSuccessToast(t("moderation.suspensions.restored", { name }));
      removeRecord(userId);
      invalidateQueries(...AFFECTED_QUERIES);
    },
  });
}
