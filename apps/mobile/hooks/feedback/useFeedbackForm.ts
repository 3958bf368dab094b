import { createFeedback, zFeedbackKind } from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import { APP_VERSION } from "../../platform/shared/environment";
import { createRequiredChoiceSchema, createRequiredTextSchema } from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";

export const MAX_FEEDBACK_LENGTH = 4_000;

const feedbackSchema = z.object({
  kind: createRequiredChoiceSchema(zFeedbackKind),
  text: createRequiredTextSchema(MAX_FEEDBACK_LENGTH, t("settings.feedback.textRequired")),
});

export function useFeedbackForm(
  onSent: () => void,
): ApiForm<z.input<typeof feedbackSchema>, z.output<typeof feedbackSchema>> {
  return useApiForm({
    schema: feedbackSchema,
    defaultValues: { kind: null, text: "" },
    draftKey: "feedback",
    send: (values, request) =>
      createFeedback({ ...request, body: { ...values, appVersion: APP_VERSION } }),
    onSuccess: onSent,
  });
}
