import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { t } from "../i18n";

/** An RFC 3339 string, milliseconds since the epoch, or a `Date`. */
export type Timestamp = string | number | Date;

type ElapsedTime = { unit: "minutes" | "hours" | "days"; count: number };

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAYS = 30;

function calculateElapsedTime(timestamp: Timestamp, now: Timestamp): ElapsedTime {
  const minutes = differenceInMinutes(now, timestamp);
  if (minutes < MINUTES_PER_HOUR) return { unit: "minutes", count: minutes };
  if (minutes < MINUTES_PER_DAY) {
    return { unit: "hours", count: Math.floor(minutes / MINUTES_PER_HOUR) };
  }
  return { unit: "days", count: Math.floor(minutes / MINUTES_PER_DAY) };
}

/** "12 Apr 2027", in the device's time zone. For a `YYYY-MM-DD` value use `formatPartialDate`. */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, "d MMM yyyy");
}

/** "09:12". */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, "HH:mm");
}

/** The age of a list item: "now", "5m", "2h", "3d", and its date after 30 days. */
export function formatAge(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const { unit, count } = calculateElapsedTime(timestamp, now);
  if (count < 1) return t("time.now");
  if (unit !== "days" || count <= MAX_RELATIVE_DAYS) return t(`time.${unit}`, { count });
  return isSameYear(timestamp, now) ? format(timestamp, "d MMM") : formatDate(timestamp);
}

/** An age inside a sentence: "just now", "an hour ago", "3 days ago". */
export function formatTimeAgo(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const { unit, count } = calculateElapsedTime(timestamp, now);
  return count < 1 ? t("time.justNow") : t(`time.${unit}Ago`, { count });
}
