import { t } from "../i18n";

/** The profile fields that hold one value, which an import replaces. */
const DETAIL_KINDS = ["name", "headline", "careerGoals"] as const;

/** The profile sections, which an import adds to, in the order of the preview. */
export const SECTION_KINDS = [
  "experiences",
  "educations",
  "certifications",
  "trainings",
  "competencies",
  "languages",
  "hobbies",
] as const;

export const ENTRY_KINDS = [...DETAIL_KINDS, ...SECTION_KINDS] as const;

type DetailKind = (typeof DETAIL_KINDS)[number];

export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Unvalidated text from a CSV row or a JSON object, under the API's field names. */
export type SourceFields = { kind: EntryKind; fields: Record<string, string> };

/** `location` tells the member where to find the record: "Positions.csv, row 4". */
export type SourceRecord = SourceFields & { location: string };

/** A file, row or column that cannot be imported. Every field is text for the member. */
export type ImportProblem = { location: string; label?: string; reason: string };

export type SourceItem = SourceRecord | ImportProblem;

export function isImportProblem(item: SourceItem): item is ImportProblem {
  return "reason" in item;
}

export function isDetailKind(kind: EntryKind): kind is DetailKind {
  return DETAIL_KINDS.some((detailKind) => detailKind === kind);
}

/** Returns one record for each detail that has text. */
export function listDetailFields(textByKind: Record<DetailKind, string>): SourceFields[] {
  return DETAIL_KINDS.filter((kind) => textByKind[kind].trim()).map((kind) => ({
    kind,
    fields: { text: textByKind[kind] },
  }));
}

/** An experience has no location field, so the location becomes the description's last line. */
export function appendLocation(description: string, location: string): string {
  return location
    ? `${description}\n${t("profileImport.workLocation", { location })}`
    : description;
}
