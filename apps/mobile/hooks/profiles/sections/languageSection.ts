import { type Language, zLanguageLevel } from "@crewgrid/api-client";
import { z } from "zod";

import { createRequiredChoiceSchema } from "../../../utils/validation";
import { createUniqueNameSchema } from "./entryRules";
import { createListStore } from "./entryStores";
import type { SectionDefinition } from "./SectionDefinition";

const getLanguageName = ({ name }: Language): string => name;

export const languageSection: SectionDefinition<Language, Language, Language> = {
  name: "languages",
  store: createListStore("languages", (profile) => profile.languages, getLanguageName),
  getEntryName: getLanguageName,
  toFormValues: (entry) => entry ?? { name: "", level: null },
  createSchema: ({ profile, entry }) =>
    z.object({
      name: createUniqueNameSchema(profile.languages.map(getLanguageName), entry?.name),
      level:
        entry?.level === null
          ? zLanguageLevel.nullable()
          : createRequiredChoiceSchema(zLanguageLevel),
    }),
};
