import { z } from "zod";

import { UserFacingError } from "../api/errors";
import { t } from "../i18n";
import { JSON_RESUME_SCHEMAS } from "./jsonResumeSchemas";
import type { SourceItem } from "./sourceContent";

const documentSchema = z.record(z.string(), z.unknown()).catch({});

const labelSchema = z.object({ name: z.string(), title: z.string() }).partial().catch({});

function parseDocument(text: string): Record<string, unknown> {
  try {
    return documentSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = (error as SyntaxError).message;
    throw new UserFacingError(t("profileImport.problems.invalidJson", { cause }));
  }
}

function readEntry(property: string, entry: unknown, location: string): SourceItem[] {
  const schema = JSON_RESUME_SCHEMAS.get(property);
  if (!schema) {
    const { name, title } = labelSchema.parse(entry);
    const reason = t("profileImport.problems.unsupportedSection", { name: property });
    return [{ location, label: name ?? title, reason }];
  }
  const { data: records, error } = schema.safeParse(entry);
  if (error) {
    const name = error.issues[0]?.path.join(".");
    const reason = name
      ? t("profileImport.problems.invalidProperty", { name })
      : t("profileImport.problems.invalidShape");
    return [{ location, reason }];
  }
  return records.map((record) => ({ ...record, location }));
}

function readProperty(fileName: string, property: string, value: unknown): SourceItem[] {
  if (Array.isArray(value)) {
    return value.flatMap((entry, index) => {
      const values = { fileName, property, entryNumber: index + 1 };
      return readEntry(property, entry, t("profileImport.locations.entry", values));
    });
  }
  // Any other value that is not a list, such as `meta` or `$schema`, holds no profile entry.
  return value && JSON_RESUME_SCHEMAS.has(property)
    ? readEntry(property, value, t("profileImport.locations.property", { fileName, property }))
    : [];
}

/** Reads a JSON Resume. Each entry of a section that profiles lack becomes a problem. */
export function readJsonResume(fileName: string, text: string): SourceItem[] {
  const properties = Object.entries(parseDocument(text));
  if (!properties.some(([property]) => JSON_RESUME_SCHEMAS.has(property))) {
    throw new UserFacingError(t("profileImport.problems.notJsonResume"));
  }
  return properties.flatMap(([property, value]) => readProperty(fileName, property, value));
}
