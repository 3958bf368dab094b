import { z } from "zod";

import { createUniqueNameSchema } from "./entryRules";
import { createListStore } from "./entryStores";
import type { SectionDefinition } from "./SectionDefinition";

export const hobbySection: SectionDefinition<string, { name: string }, string> = {
  name: "hobbies",
  store: createListStore(
    "hobbies",
    (profile) => profile.hobbies,
    (hobby) => hobby,
  ),
  getEntryName: (hobby) => hobby,
  toFormValues: (hobby) => ({ name: hobby ?? "" }),
  createSchema: ({ profile, entry }) =>
    z
      .object({ name: createUniqueNameSchema(profile.hobbies, entry) })
      .transform(({ name }) => name),
};
