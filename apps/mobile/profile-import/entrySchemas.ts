import { z } from "zod";

import { t } from "../i18n";
import { formatPartialDate, isEndBeforeStart } from "../utils/partialDate";
import { MAX_CAREER_GOALS_LENGTH, MAX_TRAINING_HOURS } from "../utils/profileSections";
import { collapseWhitespace, countCodePoints } from "../utils/text";
import { MAX_DESCRIPTION_LENGTH, MAX_HEADLINE_LENGTH, MAX_NAME_LENGTH } from "../utils/validation";
import { parseImportedDate } from "./parseImportedDate";
import { parseLanguageLevel, parseSkillLevel } from "./parseLevels";
import type { EntryKind } from "./sourceContent";

const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
const NO_DATE_PATTERN = /^(|-|n\/a|present|current|now|ongoing)$/i;

const paragraphs = z
  .string()
  .default("")
  .transform((text) => text.replace(CONTROL_CHARACTERS, "").trim());

const line = paragraphs.transform(collapseWhitespace);

function limitLength(schema: z.ZodType<string>, maxLength: number): z.ZodType<string> {
  return schema.refine(
    (text) => countCodePoints(text) <= maxLength,
    t("profileImport.fieldProblems.tooLong", { maxLength }),
  );
}

const optionalName = limitLength(line, MAX_NAME_LENGTH);

const requiredName = optionalName.refine(Boolean, t("profileImport.fieldProblems.missing"));

const date = line.transform((text, context) => {
  if (NO_DATE_PATTERN.test(text)) return null;
  const dates = parseImportedDate(text);
  if (dates[0] && dates.length === 1) return dates[0];
  const [first, second] = dates.map(formatPartialDate);
  context.addIssue(
    first && second
      ? t("profileImport.fieldProblems.ambiguousDate", { text, first, second })
      : t("profileImport.fieldProblems.unreadableDate", { text }),
  );
  return z.NEVER;
});

const hoursMessage = t("profileImport.fieldProblems.hours", { max: MAX_TRAINING_HOURS });

const hours = line
  .transform((text) => (text ? Number(text) : null))
  .pipe(z.int(hoursMessage).min(1, hoursMessage).max(MAX_TRAINING_HOURS, hoursMessage).nullable());

const schemas = {
  name: z.object({ text: requiredName }),
  headline: z.object({ text: limitLength(line, MAX_HEADLINE_LENGTH) }),
  careerGoals: z.object({ text: limitLength(paragraphs, MAX_CAREER_GOALS_LENGTH) }),
  experiences: z
    .object({
      employer: requiredName,
      title: optionalName,
      startDate: date,
      endDate: date,
      description: limitLength(paragraphs, MAX_DESCRIPTION_LENGTH),
    })
    .refine(({ startDate, endDate }) => !isEndBeforeStart(startDate, endDate), {
      path: ["endDate"],
      error: t("profileImport.fieldProblems.beforeStart"),
    }),
  educations: z
    .object({
      school: requiredName,
      degree: optionalName,
      field: optionalName,
      startDate: date,
      endDate: date,
    })
    .refine(({ startDate, endDate }) => !isEndBeforeStart(startDate, endDate), {
      path: ["endDate"],
      error: t("profileImport.fieldProblems.beforeStart"),
    }),
  certifications: z
    .object({ name: requiredName, issuer: optionalName, issueDate: date, expiryDate: date })
    .refine(({ issueDate, expiryDate }) => !isEndBeforeStart(issueDate, expiryDate), {
      path: ["expiryDate"],
      error: t("profileImport.fieldProblems.beforeIssue"),
    }),
  trainings: z.object({ name: requiredName, provider: optionalName, hours, date }),
  competencies: z.object({ name: requiredName, level: line.transform(parseSkillLevel) }),
  languages: z.object({ name: requiredName, level: line.transform(parseLanguageLevel) }),
  hobbies: z.object({ name: requiredName }),
};

export type EntryContents = { [Kind in EntryKind]: z.output<(typeof schemas)[Kind]> };

/** Each turns a source record's fields into what the import route accepts, within its limits. */
export const ENTRY_SCHEMAS: { [Kind in EntryKind]: z.ZodType<EntryContents[Kind]> } = schemas;
