import type { z } from "zod";

import { t } from "../../../i18n";
import { isEndBeforeStart } from "../../../utils/partialDate";
import { normalizeForSearch } from "../../../utils/nameSearch";
import {
  MAX_NAME_LENGTH,
  optionalDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "../../../utils/validation";

type Period = { startDate: string | null; endDate: string | null };

export type PeriodValues = Period & { isCurrent: boolean };

/** Required text, unless an import left `storedText` empty. */
export function createTextSchema(storedText: string | undefined): z.ZodString {
  return storedText === ""
    ? createOptionalTextSchema(MAX_NAME_LENGTH)
    : createRequiredTextSchema(MAX_NAME_LENGTH);
}

/** A required date, unless an import left `storedDate` null. */
export function createDateSchema(storedDate: string | null | undefined): typeof optionalDateSchema {
  if (storedDate === null) return optionalDateSchema;
  return optionalDateSchema.refine((date): boolean => date !== null, t("forms.errors.date"));
}

/** A name that no other entry of the section has. `storedName` is the edited entry's own. */
export function createUniqueNameSchema(names: string[], storedName?: string): z.ZodString {
  const takenNames = names.filter((name) => name !== storedName).map(normalizeForSearch);
  return createRequiredTextSchema(MAX_NAME_LENGTH).refine(
    (name) => !takenNames.includes(normalizeForSearch(name)),
    t("profiles.editor.duplicate"),
  );
}

/** An entry without dates is not current. */
export function toPeriodValues(period: Period | undefined): PeriodValues {
  const { startDate = null, endDate = null } = period ?? {};
  return { startDate, endDate, isCurrent: startDate !== null && endDate === null };
}

export function checkPeriod(
  { startDate, endDate, isCurrent }: PeriodValues,
  context: z.RefinementCtx,
): void {
  const addIssue = (fieldName: keyof Period, message: string): void =>
    context.addIssue({ code: "custom", path: [fieldName], message });

  if (isCurrent) {
    if (!startDate) addIssue("startDate", t("forms.errors.date"));
  } else if (startDate && !endDate) {
    addIssue("endDate", t("profiles.editor.endDateRequired"));
  } else if (isEndBeforeStart(startDate, endDate)) {
    addIssue("endDate", t("forms.errors.endBeforeStart"));
  }
}

/** The API has no `isCurrent`: a current entry is one without an end date. */
export function toPeriodContent<Values extends PeriodValues>({
  isCurrent,
  ...content
}: Values): Omit<Values, "isCurrent"> {
  return isCurrent ? { ...content, endDate: null } : content;
}
