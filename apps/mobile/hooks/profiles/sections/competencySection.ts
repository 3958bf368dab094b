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

type Values = { name: string; level: string | null };

const levelSchema = z.string().transform(Number);

export const competencySection: SectionDefinition<Competency, Values, CompetencyContent> = {
  name: "competencies",
  store: createRecordStore<Competency, CompetencyContent>("competencies", {
    list: (profile) => profile.competencies,
    create: createCompetency,
    update: updateCompetency,
    remove: deleteCompetency,
  }),
  staleOperations: ["listSuggestions"],
  getEntryName: ({ name }) => name,
  toFormValues: (entry) => ({ name: entry?.name ?? "", level: entry?.level?.toString() ?? null }),
  createSchema: ({ profile, entry }) =>
    z.object({
      name: createUniqueNameSchema(
        profile.competencies.map(({ name }) => name),
        entry?.name,
      ),
      level:
        entry?.level === null ? levelSchema.nullable() : createRequiredChoiceSchema(levelSchema),
    }),
};
