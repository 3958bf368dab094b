import { z } from "zod";

import { appendLocation, listDetailFields, type SourceFields } from "./sourceContent";

// A year is often written as a number, and an absent value as null.
const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? "").trim());

const textListSchema = z
  .union([z.array(textSchema), textSchema])
  .optional()
  .transform((value) => [value ?? []].flat().filter(Boolean));

const basicsSchema = z
  .object({ name: textSchema, label: textSchema, summary: textSchema })
  .transform(({ name, label, summary }) =>
    listDetailFields({ name, headline: label, careerGoals: summary }),
  );

// `company` is the employer before version 1 of the format, and `organization` in `volunteer`.
const workSchema = z
  .object({
    name: textSchema,
    company: textSchema,
    organization: textSchema,
    position: textSchema,
    location: textSchema,
    startDate: textSchema,
    endDate: textSchema,
    summary: textSchema,
    highlights: textListSchema,
  })
  .transform(({ position, startDate, endDate, ...entry }): SourceFields[] => {
    const employer = entry.name || entry.company || entry.organization;
    const lines = [entry.summary, ...entry.highlights.map((highlight) => `• ${highlight}`)];
    const description = appendLocation(lines.join("\n"), entry.location);
    const fields = { employer, title: position, startDate, endDate, description };
    return [{ kind: "experiences", fields }];
  });

const educationSchema = z
  .object({
    institution: textSchema,
    studyType: textSchema,
    area: textSchema,
    startDate: textSchema,
    endDate: textSchema,
    courses: textListSchema,
  })
  .transform(({ institution, studyType, area, courses, ...dates }): SourceFields[] => [
    {
      kind: "educations",
      fields: { school: institution, degree: studyType, field: area, ...dates },
    },
    ...courses.map((name): SourceFields => ({
      kind: "trainings",
      fields: { name, provider: institution },
    })),
  ]);

const certificateSchema = z
  .object({ name: textSchema, issuer: textSchema, date: textSchema, expiryDate: textSchema })
  .transform(({ date, ...fields }): SourceFields[] => [
    { kind: "certifications", fields: { ...fields, issueDate: date } },
  ]);

const trainingSchema = z
  .object({ name: textSchema, provider: textSchema, hours: textSchema, date: textSchema })
  .transform((fields): SourceFields[] => [{ kind: "trainings", fields }]);

const skillSchema = z
  .object({ name: textSchema, level: textSchema, keywords: textListSchema })
  .transform(({ keywords, ...fields }): SourceFields[] => [
    { kind: "competencies", fields },
    ...keywords.map((name): SourceFields => ({ kind: "competencies", fields: { name } })),
  ]);

const languageSchema = z
  .object({ language: textSchema, fluency: textSchema })
  .transform((entry): SourceFields[] => [
    { kind: "languages", fields: { name: entry.language, level: entry.fluency } },
  ]);

const interestSchema = z
  .object({ name: textSchema, keywords: textListSchema })
  .transform((entry): SourceFields[] =>
    [entry.name, ...entry.keywords].map((name) => ({ kind: "hobbies", fields: { name } })),
  );

/** The schema of one entry, by top-level property. `training` is Crewgrid's own addition. */
export const JSON_RESUME_SCHEMAS = new Map<string, z.ZodType<SourceFields[]>>([
  ["basics", basicsSchema],
  ["work", workSchema],
  ["volunteer", workSchema],
  ["education", educationSchema],
  ["certificates", certificateSchema],
  ["training", trainingSchema],
  ["skills", skillSchema],
  ["languages", languageSchema],
  ["interests", interestSchema],
]);
