import {
  type Company,
  createCompany,
  updateCompany,
  zCategory,
  zCompanyOverview,
  zCompanySummary,
} from "@crewgrid/api-client";
import { useState } from "react";
import type { Control } from "react-hook-form";
import { z } from "zod";

import { t } from "../../i18n";
import { parseBrandColor } from "../../theme/brandColor";
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  createOptionalTextSchema,
  photoSchema,
  createRequiredTextSchema,
} from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";
import { getChangedValues } from "../useDraftForm";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PhotoUpload, usePhotoUpload } from "../usePhotoUpload";
import { useRecordCache } from "../useRecordCache";

export const MAX_WEBSITE_LENGTH = 300;

const companySchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, t("companies.form.nameRequired")),
  about: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  website: createOptionalTextSchema(MAX_WEBSITE_LENGTH).transform((text) => text || null),
  country: z.string().nullable(),
  category: zCategory.nullable(),
  logoUrl: photoSchema.nullable(),
  bannerUrl: photoSchema.nullable(),
  brandColor: z
    .string()
    .trim()
    .refine((text) => text === "" || parseBrandColor(text), t("companies.branding.colorInvalid"))
    .transform(parseBrandColor),
});

type CompanyInput = z.input<typeof companySchema>;
type CompanyOutput = z.output<typeof companySchema>;
export type CompanyFormControl = Control<CompanyInput, unknown, CompanyOutput>;
type CompanyForm = ApiForm<CompanyInput, CompanyOutput> & { upload: PhotoUpload };

/** Edits `company`, or creates one if it is undefined. */
export function useCompanyForm(
  company: Company | undefined,
  onSaved: (company: Company) => void,
): CompanyForm {
  const [initialCompany] = useState(company);
  const upload = usePhotoUpload("company_image");
  const companyCache = useRecordCache(zCompanyOverview);
  const summaryCache = useRecordCache(zCompanySummary);
  const invalidateQueries = useInvalidateQueries();

  const companyForm = useApiForm({
    schema: companySchema,
    defaultValues: {
      name: company?.name ?? "",
      about: company?.about ?? "",
      website: company?.website ?? "",
      country: company?.country ?? null,
      category: company?.category ?? null,
      logoUrl: company?.logoUrl ?? null,
      bannerUrl: company?.bannerUrl ?? null,
      brandColor: company?.brandColor ?? "",
    },
    draftKey: `company:${company?.id ?? "new"}`,
    send: async ({ bannerUrl, brandColor, ...values }, { client, headers }) => {
      const content = { ...values, logoUrl: await upload.uploadPhoto(values.logoUrl) };
      if (!initialCompany) return createCompany({ client, headers, body: content });

      // A draft can hold branding from before the plan expired.
      const branding = company?.plan === "premium" && {
        bannerUrl: await upload.uploadPhoto(bannerUrl),
        brandColor,
      };
      // Sending only the changes keeps what another admin changed after the editor opened.
      const body = getChangedValues({ ...content, ...branding }, initialCompany);
      return updateCompany({ client, path: { id: initialCompany.id }, body });
    },
    onSuccess: ({ data: savedCompany }) => {
      companyCache.updateRecord(savedCompany.id, () => savedCompany);
      summaryCache.updateRecord(savedCompany.id, () => zCompanySummary.parse(savedCompany));
      invalidateQueries("getCompanyConsole", "listMyCompanies", "listCompanies");
      onSaved(savedCompany);
    },
  });
  return { ...companyForm, upload };
}
