import {
  createEducation,
  deleteEducation,
  type Education,
  type EducationContent,
  updateEducation,
} from "@crewgrid/api-client";
import { z } from "zod";

import { joinDetails } from "../../../utils/text";
import {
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

type Values = PeriodValues & Pick<Education, "school" | "degree" | "field">;

export const educationSection: SectionDefinition<Education, Values, EducationContent> = {
  name: "educations",
  store: createRecordStore<Education, EducationContent>("educations", {
    listEntries: (profile) => profile.educations,
    createRecord: createEducation,
    updateRecord: updateEducation,
    deleteRecord: deleteEducation,
  }),
  staleOperations: ["listSuggestions"],
  getEntryName: ({ degree, school }) => joinDetails(degree, school),
  toFormValues: (entry) => ({
    school: entry?.school ?? "",
    degree: entry?.degree ?? "",
    field: entry?.field ?? "",
    ...toPeriodValues(entry),
  }),
  createSchema: ({ entry }) =>
    z
      .object({
        school: createRequiredTextSchema(MAX_NAME_LENGTH),
        degree: createTextSchema(entry?.degree),
        field: createOptionalTextSchema(MAX_NAME_LENGTH),
        startDate: createDateSchema(entry?.startDate),
        endDate: optionalDateSchema,
        isCurrent: z.boolean(),
      })
      .superRefine(checkPeriod)
      .transform(toPeriodContent),
};
