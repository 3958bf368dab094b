import type { Certification } from "@crewgrid/api-client";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { getPeriodEnd } from "./partialDate";

// The status is calculated on the device, so that it stays true in a profile cached for weeks.

const EXPIRY_WARNING_DAYS = 90;

const STATUSES_BY_URGENCY = ["expiring", "valid", "expiry_missing", "expired"] as const;

type CertificationStatus = (typeof STATUSES_BY_URGENCY)[number];

type Expiry = Pick<Certification, "expiryDate" | "isExpiryMissing">;

/** Zero on the last valid day, and `Infinity` without an expiry date. */
export function countDaysToExpiry({ expiryDate }: Expiry, now: Date): number {
  return expiryDate ? differenceInCalendarDays(getPeriodEnd(expiryDate), now) : Infinity;
}

export function getCertificationStatus(certification: Expiry, now: Date): CertificationStatus {
  if (certification.isExpiryMissing) return "expiry_missing";
  const daysToExpiry = countDaysToExpiry(certification, now);
  if (daysToExpiry < 0) return "expired";
  return daysToExpiry <= EXPIRY_WARNING_DAYS ? "expiring" : "valid";
}

/** Starts with the certification that expires next, and ends with those that have expired. */
export function sortByUrgency<Item extends Expiry>(certifications: Item[], now: Date): Item[] {
  const getRank = (item: Item): number =>
    STATUSES_BY_URGENCY.indexOf(getCertificationStatus(item, now));
  return [...certifications].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      countDaysToExpiry(first, now) - countDaysToExpiry(second, now) ||
      0,
  );
}
