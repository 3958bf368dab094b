import {
  type CompanyConsole,
  createVerificationRequest,
  type VerificationEvidence,
} from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import { MAX_NAME_LENGTH, createRequiredTextSchema } from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { MAX_WEBSITE_LENGTH } from "./useCompanyForm";

const evidenceSchema = z.object({
  website: createRequiredTextSchema(
    MAX_WEBSITE_LENGTH,
    t("companies.verification.websiteRequired"),
  ),
  registrationNumber: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    t("companies.verification.registrationRequired"),
  ),
});

export function useVerificationForm(
  { company, verificationRequest }: CompanyConsole,
  onSent: () => void,
): ApiForm<VerificationEvidence> {
  const invalidateQueries = useInvalidateQueries();
  return useApiForm({
    schema: evidenceSchema,
    defaultValues: {
      website: verificationRequest?.website ?? company.website ?? "",
      registrationNumber: verificationRequest?.registrationNumber ?? "",
    },
    draftKey: `verification:${company.id}`,
    send: (body, request) =>
      createVerificationRequest({ ...request, path: { id: company.id }, body }),
    onSuccess: () => {
      invalidateQueries("getCompanyConsole");
      onSent();
    },
  });
}
