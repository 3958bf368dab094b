import {
  type CompanyConsole,
  createVerificationRequest,
  type VerificationEvidence,
} from "@crewgrid/api-client";
import { z } from "zod";

import { MAX_NAME_LENGTH, createRequiredTextSchema } from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { MAX_WEBSITE_LENGTH } from "./useCompanyForm";

const evidenceSchema = z.object({
  website: createRequiredTextSchema(MAX_WEBSITE_LENGTH),
  registrationNumber: createRequiredTextSchema(MAX_NAME_LENGTH),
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
