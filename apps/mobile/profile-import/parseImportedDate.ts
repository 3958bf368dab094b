import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { subYears } from "date-fns/subYears";

import { type DatePrecision, toPartialDate } from "../utils/partialDate";

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

/** date-fns puts a two-digit year within 50 years of its reference: here 80 back to 19 ahead. */
const REFERENCE_YEARS_AGO = 30;

/** The patterns have no separators but spaces, because they apply after `normalizeDateText`. */
const DATE_FORMATS: [pattern: string, precision: DatePrecision][] = [
  ["yyyy", "year"],
  ["MMMM yyyy", "month"],
  // Excel saves "Mar 2019" as "Mar-19".
  ["MMMM yy", "month"],
  ["yyyy M", "month"],
  ["M yyyy", "month"],
  ["yyyy M d", "day"],
  ["d MMMM yyyy", "day"],
  ["MMMM d yyyy", "day"],
  ["d M yyyy", "day"],
  ["M d yyyy", "day"],
];

/** A year in a spreadsheet's number format: "2,019" or "2019.00". */
const FORMATTED_YEAR_PATTERN = /^(\d)[,. ]?(\d{3})([.,]0+)?$/;

function normalizeDateText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(FORMATTED_YEAR_PATTERN, "$1$2")
    .replace(/[T\s]\d{1,2}:\d{2}.*$/, "")
    .replace(/\bsept\b/i, "Sep")
    .replace(/[\s,./-]+/g, " ")
    .trim();
}

/**
 * Returns every partial date that `text` can mean: none if it is not a date, and two if the order
 * of day and month is ambiguous, as in "01/03/2019".
 */
export function parseImportedDate(text: string, now: Date = new Date()): string[] {
  const normalizedText = normalizeDateText(text);
  const referenceDate = subYears(now, REFERENCE_YEARS_AGO);
  const partialDates = DATE_FORMATS.flatMap(([pattern, precision]) => {
    const date = parse(normalizedText, pattern, referenceDate);
    const isSupported =
      isValid(date) && date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR;
    return isSupported ? [toPartialDate(date, precision)] : [];
  });
  return [...new Set(partialDates)];
}
