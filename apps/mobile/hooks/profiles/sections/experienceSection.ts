import {
  createExperience,
  deleteExperience,
  type Experience,
  type ExperienceContent,
  updateExperience,
} from "@crewgrid/api-client";
import { z } from "zod";

import { joinDetails } from "../../../utils/text";
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  optionalDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "../../../utils/validation";
import {
  checkPeriod,
  createDateSchema,
  createTextSchema,
  type PeriodValues,
  toPeriodContent,
  toPeriodValues,
} from "./entryRules";
import { createRecordStore } from "./entryStores";
import type { SectionDefinition } from "./SectionDefinition";

type Values = PeriodValues & Pick<Experience, "title" | "employer" | "companyId" | "description">;

export const experienceSection: SectionDefinition<Experience, Values, ExperienceContent> = {
  name: "experiences",
  store: createRecordStore<Experience, ExperienceContent>("experiences", {
    listEntries: (profile) => profile.experiences,
    createRecord: createExperience,
    updateRecord: updateExperience,
    deleteRecord: deleteExperience,
  }),
  staleOperations: ["listSuggestions"],
  getEntryName: ({ title, employer }) => joinDetails(title, employer),
  toFormValues: (entry) => ({
    title: entry?.title ?? "",
    employer: entry?.employer ?? "",
    companyId: entry?.companyId ?? null,
    description: entry?.description ?? "",
    ...toPeriodValues(entry),
  }),
  createSchema: ({ entry }) =>
    z
      .object({
        title: createTextSchema(entry?.title),
        employer: createRequiredTextSchema(MAX_NAME_LENGTH),
        companyId: z.string().nullable(),
        description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
        startDate: createDateSchema(entry?.startDate),
        endDate: optionalDateSchema,
        isCurrent: z.boolean(),
      })
      .superRefine(checkPeriod)
      .transform(toPeriodContent),
};
