import type { Profile } from "@crewgrid/api-client";
import type { ZodError } from "zod";

import { t } from "../i18n";
import type { profileImport } from "../i18n/locales/en/profileImport";
import { truncateText } from "../utils/text";
import { describeEntry, type EntryDescription } from "./describeEntry";
import { ENTRY_SCHEMAS, type EntryContents } from "./entrySchemas";
import { MAX_SECTION_ENTRIES } from "./limits";
import {
  ENTRY_KINDS,
  type EntryKind,
  type ImportProblem,
  isDetailKind,
  isImportProblem,
  type SourceItem,
  type SourceRecord,
} from "./sourceContent";

const MAX_PROBLEM_LABEL_LENGTH = 80;

export type PreviewEntry = EntryDescription & {
  id: string;
  kind: EntryKind;
  content: EntryContents[EntryKind];
  /** `replacing` is a name, headline or goals text that differs from the profile's own. */
  status: "new" | "existing" | "replacing";
};

export type ImportPreview = { entries: PreviewEntry[]; problems: ImportProblem[] };

/** Entries with equal descriptions have equal ids. The server also checks for duplicates. */
function getEntryId(kind: EntryKind, content: EntryContents[EntryKind]): string {
  const { label, details } = describeEntry(kind, content);
  // A competency or a language is on a profile once, whatever its level.
  const hasLevel = kind === "competencies" || kind === "languages";
  return [kind, label, hasLevel ? "" : details].join("\n").toLowerCase();
}

function listProfileContents(profile: Profile, kind: EntryKind): EntryContents[EntryKind][] {
  if (isDetailKind(kind)) {
    return profile[kind] ? [{ text: profile[kind] }] : [];
  }
  return kind === "hobbies" ? profile.hobbies.map((name) => ({ name })) : profile[kind];
}

function createProblem({ kind, location, fields }: SourceRecord, reason: string): ImportProblem {
  const name = fields.title || fields.employer || fields.school || fields.name;
  const label = name
    ? truncateText(name, MAX_PROBLEM_LABEL_LENGTH)
    : t(`profileImport.kinds.${kind}`);
  return { location, label, reason };
}

function describeIssues({ issues }: ZodError): string {
  const sentences = issues.map(({ path, message }) => {
    const field = t(`profileImport.fields.${path[0] as keyof typeof profileImport.fields}`);
    return t("profileImport.fieldProblem", { field, problem: message });
  });
  return sentences.join(" ");
}

function previewKind(kind: EntryKind, records: SourceRecord[], profile: Profile): ImportPreview {
  const existingIds = listProfileContents(profile, kind).map((entry) => getEntryId(kind, entry));
  const addedStatus = isDetailKind(kind) && existingIds.length > 0 ? "replacing" : "new";
  const entries: PreviewEntry[] = [];
  const problems: ImportProblem[] = [];
  let remainingCount = MAX_SECTION_ENTRIES - existingIds.length;

  for (const record of records) {
    const { data: content, error } = ENTRY_SCHEMAS[kind].safeParse(record.fields);
    if (error) {
      problems.push(createProblem(record, describeIssues(error)));
      continue;
    }
    const entry = { ...describeEntry(kind, content), id: getEntryId(kind, content), kind, content };
    const isRepeated = isDetailKind(kind)
      ? entries.length > 0
      : entries.some(({ id }) => id === entry.id);
    if (isRepeated) {
      problems.push(createProblem(record, t("profileImport.problems.repeatedEntry")));
    } else if (existingIds.includes(entry.id)) {
      entries.push({ ...entry, status: "existing" });
    } else if (remainingCount > 0) {
      entries.push({ ...entry, status: addedStatus });
      remainingCount -= 1;
    } else {
      const reason = t("profileImport.problems.sectionFull", { limit: MAX_SECTION_ENTRIES });
      problems.push(createProblem(record, reason));
    }
  }
  return { entries, problems };
}

/** Validates what was read from the files, and compares it with the member's profile. */
export function buildImportPreview(items: SourceItem[], profile: Profile): ImportPreview {
  const records = items.filter((item): item is SourceRecord => !isImportProblem(item));
  const previews = ENTRY_KINDS.map((kind) => {
    const kindRecords = records.filter((record) => record.kind === kind);
    return previewKind(kind, kindRecords, profile);
  });
  return {
    entries: previews.flatMap(({ entries }) => entries),
    problems: [...items.filter(isImportProblem), ...previews.flatMap(({ problems }) => problems)],
  };
}
