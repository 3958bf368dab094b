import { zCategory } from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../i18n";
import { attachmentSchema } from "../stores/attachments";
import { MAX_CATEGORY_COUNT } from "./categories";
import { isPartialDate } from "./partialDate";
import { countCodePoints } from "./text";

export const MAX_NAME_LENGTH = 150;
export const MAX_HEADLINE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

/** Trimmed text, possibly empty, of at most `maxLength` code points. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, t("forms.errors.tooLong", { maxLength }));
}

export function createRequiredTextSchema(
  maxLength: number,
  message: string = t("forms.errors.required"),
): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, message);
}

/** A field that starts as `null`, such as a picker or a date, and must be set before submitting. */
export function createRequiredChoiceSchema<Output, Input>(
  schema: z.ZodType<Output, Input>,
  message: string = t("forms.errors.choiceRequired"),
): z.ZodType<Output, Input | null> {
  return schema.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

/** The text of a number field: empty becomes `null`, and "12,000" or "12 000" becomes 12000. */
export function createOptionalIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  const message = t("forms.errors.wholeNumber", { min, max });
  return z
    .string()
    .trim()
    .regex(/^(\d*|\d{1,3}([,\s]\d{3})+)$/, message)
    .transform((text) => (text === "" ? null : Number(text.replace(/\D/g, ""))))
    .pipe(z.number(message).min(min, message).max(max, message).nullable());
}

export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t("forms.errors.email"));

export const currentPasswordSchema = z.string().min(1, t("forms.errors.required"));

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    t("forms.errors.passwordTooShort", { minLength: MIN_PASSWORD_LENGTH }),
  )
  .refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    t("forms.errors.tooLong", { maxLength: MAX_PASSWORD_LENGTH }),
  );

/** A mailed code, typed in any case and with or without spaces and hyphens. */
export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
  .regex(/^[A-Z0-9]{8}$/, t("forms.errors.code"));

export const countrySchema = createRequiredChoiceSchema(
  z.string().min(1, t("forms.errors.country")),
  t("forms.errors.country"),
);

export const categorySchema = createRequiredChoiceSchema(zCategory, t("forms.errors.category"));

export const categoriesSchema = z
  .array(zCategory)
  .min(1, t("forms.errors.tooFewCategories"))
  .max(MAX_CATEGORY_COUNT, t("forms.errors.tooManyCategories"));

export const optionalDateSchema = z
  .string()
  .refine(isPartialDate, t("forms.errors.date"))
  .nullable();

/** The media URL of a photo that is already uploaded, or an attachment that was just picked. */
export const photoSchema = z.union([z.string(), attachmentSchema]);

export type Photo = z.infer<typeof photoSchema>;
