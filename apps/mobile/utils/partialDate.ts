import { endOfDay } from "date-fns/endOfDay";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfYear } from "date-fns/endOfYear";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import { t } from "../i18n";

// A partial date is "YYYY", "YYYY-MM" or "YYYY-MM-DD". It is parsed and formatted in local time
// only, so it reads the same in every time zone.

export type DatePrecision = "day" | "month" | "year";

const PRECISIONS = {
  day: { storedFormat: "yyyy-MM-dd", displayFormat: "d MMM yyyy", getEnd: endOfDay },
  month: { storedFormat: "yyyy-MM", displayFormat: "MMM yyyy", getEnd: endOfMonth },
  year: { storedFormat: "yyyy", displayFormat: "yyyy", getEnd: endOfYear },
};

export function isPartialDate(text: string): boolean {
  return /^\d{4}(-\d{2}){0,2}$/.test(text) && isValid(parseISO(text));
}

export function getDatePrecision(partialDate: string): DatePrecision {
  const [, month, day] = partialDate.split("-");
  if (day) return "day";
  return month ? "month" : "year";
}

/** The first instant of the period, which is what a start date means. */
export function getPeriodStart(partialDate: string): Date {
  return parseISO(partialDate);
}

/** The last instant of the period, which is what an end or expiry date means. */
export function getPeriodEnd(partialDate: string): Date {
  return PRECISIONS[getDatePrecision(partialDate)].getEnd(getPeriodStart(partialDate));
}

export function toPartialDate(date: Date, precision: DatePrecision): string {
  return format(date, PRECISIONS[precision].storedFormat);
}

/** "2018", "Mar 2018" or "1 Mar 2018". */
export function formatPartialDate(partialDate: string): string {
  return format(
    getPeriodStart(partialDate),
    PRECISIONS[getDatePrecision(partialDate)].displayFormat,
  );
}

/** "Mar 2018 – present". An entry with neither date gives an empty string. */
export function formatDateRange(startDate?: string | null, endDate?: string | null): string {
  const end = endDate ? formatPartialDate(endDate) : t("time.present");
  if (startDate && startDate === endDate) return end;
  if (startDate) return t("time.range", { start: formatPartialDate(startDate), end });
  return endDate ? t("time.until", { end }) : "";
}

export function isEndBeforeStart(startDate?: string | null, endDate?: string | null): boolean {
  if (!startDate || !endDate) return false;
  return getPeriodEnd(endDate) < getPeriodStart(startDate);
}
