import {
  type Certification,
  type CertificationContent,
  createCertification,
  deleteCertification,
  type OperationName,
  updateCertification,
} from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../../i18n";
import { isEndBeforeStart } from "../../../utils/partialDate";
import {
  MAX_NAME_LENGTH,
  optionalDateSchema,
  createRequiredTextSchema,
} from "../../../utils/validation";
import { createDateSchema, createTextSchema } from "./entryRules";
import { createRecordStore } from "./entryStores";
import type { FormOf, SectionDefinition } from "./SectionDefinition";

/** The operations whose jobs are matched against the member's certifications. */
export const CERTIFICATE_MATCH_OPERATIONS: OperationName[] = [
  "getJob",
  "listJobs",
  "listSavedJobs",
  "listCompanyJobs",
];

type Values = Required<CertificationContent>;

export const certificationSection: SectionDefinition<Certification, Values, CertificationContent> =
  {
    name: "certifications",
    store: createRecordStore<Certification, CertificationContent>("certifications", {
      listEntries: (profile) => profile.certifications,
      createRecord: createCertification,
      updateRecord: updateCertification,
      deleteRecord: deleteCertification,
    }),
    staleOperations: CERTIFICATE_MATCH_OPERATIONS,
    getEntryName: ({ name }) => name,
    toFormValues: (entry) => ({
      name: entry?.name ?? "",
      issuer: entry?.issuer ?? "",
      issueDate: entry?.issueDate ?? null,
      expiryDate: entry?.expiryDate ?? null,
      isPrivate: entry?.isPrivate ?? null,
    }),
    createSchema: ({ entry }) =>
      z
        .object({
          name: createRequiredTextSchema(MAX_NAME_LENGTH),
          issuer: createTextSchema(entry?.issuer),
          issueDate: createDateSchema(entry?.issueDate),
          expiryDate: optionalDateSchema,
          isPrivate: z.boolean().nullable(),
        })
        .refine(({ issueDate, expiryDate }) => !isEndBeforeStart(issueDate, expiryDate), {
          path: ["expiryDate"],
          error: t("certifications.expiryBeforeIssue"),
        }),
  };

export type CertificationForm = FormOf<typeof certificationSection>;
