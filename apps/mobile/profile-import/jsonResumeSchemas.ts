import { z } from "zod";

import { appendLocation, listDetailFields, type SourceFields } from "./sourceContent";

// A year is often written as a number, and an absent value as null.
const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? "").trim());

const textList = z
  .union([z.array(text), text])
  .optional()
  .transform((value) => [value ?? []].flat().filter(Boolean));

const basics = z
  .object({ name: text, label: text, summary: text })
  .transform(({ name, label, summary }) =>
    listDetailFields({ name, headline: label, careerGoals: summary }),
  );

// `company` is the employer before version 1 of the format, and `organization` in `volunteer`.
const work = z
  .object({
    name: text,
    company: text,
    organization: text,
    position: text,
    location: text,
    startDate: text,
    endDate: text,
    summary: text,
    highlights: textList,
  })
  .transform(({ position, startDate, endDate, ...entry }): SourceFields[] => {
    const employer = entry.name || entry.company || entry.organization;
    const lines = [entry.summary, ...entry.highlights.map((highlight) => `• ${highlight}`)];
    const description = appendLocation(lines.join("\n"), entry.location);
    const fields = { employer, title: position, startDate, endDate, description };
    return [{ kind: "experiences", fields }];
  });

const education = z
  .object({
    institution: text,
    studyType: text,
    area: text,
    startDate: text,
    endDate: text,
    courses: textList,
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

const certificate = z
  .object({ name: text, issuer: text, date: text, expiryDate: text })
  .transform(({ date, ...fields }): SourceFields[] => [
    { kind: "certifications", fields: { ...fields, issueDate: date } },
  ]);

const training = z
  .object({ name: text, provider: text, hours: text, date: text })
  .transform((fields): SourceFields[] => [{ kind: "trainings", fields }]);

const skill = z
  .object({ name: text, level: text, keywords: textList })
  .transform(({ keywords, ...fields }): SourceFields[] => [
    { kind: "competencies", fields },
    ...keywords.map((name): SourceFields => ({ kind: "competencies", fields: { name } })),
  ]);

const language = z
  .object({ language: text, fluency: text })
  .transform((entry): SourceFields[] => [
    { kind: "languages", fields: { name: entry.language, level: entry.fluency } },
  ]);

const interest = z
  .object({ name: text, keywords: textList })
  .transform((entry): SourceFields[] =>
    [entry.name, ...entry.keywords].map((name) => ({ kind: "hobbies", fields: { name } })),
  );

/** The schema of one entry, by top-level property. `training` is Crewgrid's own addition. */
export const JSON_RESUME_SCHEMAS = new Map<string, z.ZodType<SourceFields[]>>([
  ["basics", basics],
  ["work", work],
  ["volunteer", work],
  ["education", education],
  ["certificates", certificate],
  ["training", training],
  ["skills", skill],
  ["languages", language],
  ["interests", interest],
]);
