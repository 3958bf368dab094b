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

const multilineTextSchema = z
  .string()
  .default("")
  .transform((text) => text.replace(CONTROL_CHARACTERS, "").trim());

const singleLineSchema = multilineTextSchema.transform(collapseWhitespace);

function limitLength(schema: z.ZodType<string>, maxLength: number): z.ZodType<string> {
  return schema.refine(
    (text) => countCodePoints(text) <= maxLength,
    t("profileImport.fieldProblems.tooLong", { maxLength }),
  );
}

const optionalNameSchema = limitLength(singleLineSchema, MAX_NAME_LENGTH);

const requiredNameSchema = optionalNameSchema.refine(
  Boolean,
  t("profileImport.fieldProblems.missing"),
);

const dateSchema = singleLineSchema.transform((text, context) => {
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

const hoursSchema = singleLineSchema
  .transform((text) => (text ? Number(text) : null))
  .pipe(z.int(hoursMessage).min(1, hoursMessage).max(MAX_TRAINING_HOURS, hoursMessage).nullable());

function checkDateOrder(
  { startDate, endDate }: { startDate: string | null; endDate: string | null },
  context: z.RefinementCtx,
): void {
  if (isEndBeforeStart(startDate, endDate)) {
    const message = t("profileImport.fieldProblems.beforeStart");
    context.addIssue({ code: "custom", path: ["endDate"], message });
  }
}

const schemas = {
  name: z.object({ text: requiredNameSchema }),
  headline: z.object({ text: limitLength(singleLineSchema, MAX_HEADLINE_LENGTH) }),
  careerGoals: z.object({ text: limitLength(multilineTextSchema, MAX_CAREER_GOALS_LENGTH) }),
  experiences: z
    .object({
      employer: requiredNameSchema,
      title: optionalNameSchema,
      startDate: dateSchema,
      endDate: dateSchema,
      description: limitLength(multilineTextSchema, MAX_DESCRIPTION_LENGTH),
    })
    .superRefine(checkDateOrder),
  educations: z
    .object({
      school: requiredNameSchema,
      degree: optionalNameSchema,
      field: optionalNameSchema,
      startDate: dateSchema,
      endDate: dateSchema,
    })
    .superRefine(checkDateOrder),
  certifications: z
    .object({
      name: requiredNameSchema,
      issuer: optionalNameSchema,
      issueDate: dateSchema,
      expiryDate: dateSchema,
    })
    .refine(({ issueDate, expiryDate }) => !isEndBeforeStart(issueDate, expiryDate), {
      path: ["expiryDate"],
      error: t("profileImport.fieldProblems.beforeIssue"),
    }),
  trainings: z.object({
    name: requiredNameSchema,
    provider: optionalNameSchema,
    hours: hoursSchema,
    date: dateSchema,
  }),
  competencies: z.object({
    name: requiredNameSchema,
    level: singleLineSchema.transform(parseSkillLevel),
  }),
  languages: z.object({
    name: requiredNameSchema,
    level: singleLineSchema.transform(parseLanguageLevel),
  }),
  hobbies: z.object({ name: requiredNameSchema }),
};

export type EntryContents = { [Kind in EntryKind]: z.output<(typeof schemas)[Kind]> };

/** Each turns a source record's fields into what the import route accepts, within its limits. */
export const ENTRY_SCHEMAS: { [Kind in EntryKind]: z.ZodType<EntryContents[Kind]> } = schemas;
