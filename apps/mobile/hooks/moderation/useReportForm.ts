import { createReport, type ReportTargetType } from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import { createOptionalTextSchema, createRequiredChoiceSchema } from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";

export const REPORT_REASONS = [
  "spam",
  "fakeJob",
  "harassment",
  "impersonation",
  "unsafe",
  "other",
] as const;
export const MAX_REPORT_DETAILS_LENGTH = 500;

const reportSchema = z
  .object({
    reason: createRequiredChoiceSchema(z.enum(REPORT_REASONS), t("reports.reasonRequired")),
    details: createOptionalTextSchema(MAX_REPORT_DETAILS_LENGTH),
  })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    path: ["details"],
    message: t("reports.detailsRequired"),
  });

export type ReportTarget = { targetType: ReportTargetType; targetId: string };

export function useReportForm(
  target: ReportTarget,
  onSent: () => void,
): ApiForm<z.input<typeof reportSchema>, z.output<typeof reportSchema>> {
  return useApiForm({
    schema: reportSchema,
    defaultValues: { reason: null, details: "" },
    draftKey: `report:${target.targetId}`,
    send: ({ reason, details }, { client, headers }) => {
      const label = t(`reports.reasons.${reason}`);
      const text = details ? t("common.labelWithValue", { label, value: details }) : label;
      return createReport({ client, headers, body: { ...target, reason: text } });
    },
    onSuccess: onSent,
  });
}
