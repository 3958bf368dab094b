import type { ProfileImport } from "@crewgrid/api-client";

import type { PreviewEntry } from "./buildImportPreview";
import type { EntryContents } from "./entrySchemas";
import type { EntryKind } from "./sourceContent";

/** Builds the request for the selected `entries`. */
export function buildImportBody(entries: PreviewEntry[]): ProfileImport {
  function listContents<Kind extends EntryKind>(kind: Kind): EntryContents[Kind][] {
    return entries
      .filter((entry) => entry.kind === kind)
      .map(({ content }) => content as EntryContents[Kind]);
  }

  return {
    name: listContents("name")[0]?.text,
    headline: listContents("headline")[0]?.text,
    careerGoals: listContents("careerGoals")[0]?.text,
    replaceText: entries.some(({ status }) => status === "replacing"),
    experiences: listContents("experiences"),
    educations: listContents("educations"),
    certifications: listContents("certifications"),
    trainings: listContents("trainings"),
    competencies: listContents("competencies"),
    languages: listContents("languages"),
    hobbies: listContents("hobbies").map(({ name }) => name),
  };
}
