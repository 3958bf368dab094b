import {
  type Competency,
  type CompetencyContent,
  createCompetency,
  deleteCompetency,
  updateCompetency,
} from "@crewgrid/api-client";
import { z } from "zod";

import { createRequiredChoiceSchema } from "../../../utils/validation";
import { createUniqueNameSchema } from "./entryRules";
import { createRecordStore } from "./entryStores";
import type { SectionDefinition } from "./SectionDefinition";

type Values = Pick<Competency, "name" | "level">;

export const competencySection: SectionDefinition<Competency, Values, CompetencyContent> = {
  name: "competencies",
  store: createRecordStore<Competency, CompetencyContent>("competencies", {
    listEntries: (profile) => profile.competencies,
    createRecord: createCompetency,
    updateRecord: updateCompetency,
    deleteRecord: deleteCompetency,
  }),
  staleOperations: ["listSuggestions"],
  getEntryName: ({ name }) => name,
  toFormValues: (entry) => ({ name: entry?.name ?? "", level: entry?.level ?? null }),
  createSchema: ({ profile, entry }) =>
    z.object({
      name: createUniqueNameSchema(
        profile.competencies.map(({ name }) => name),
        entry?.name,
      ),
      level: entry?.level === null ? z.number().nullable() : createRequiredChoiceSchema(z.number()),
    }),
};
