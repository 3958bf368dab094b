import type { ListApplicationIdsData } from "@crewgrid/api-client";
import { addDays } from "date-fns/addDays";

import { toPartialDate } from "../../utils/partialDate";

type ApplicantQuery = NonNullable<ListApplicationIdsData["query"]>;

export type ApplicantStage = NonNullable<ApplicantQuery["status"]>;

export type ApplicantFilter = {
  status: ApplicantStage;
  order: NonNullable<ApplicantQuery["order"]>;
  /** Indexes of the job's requirements that an applicant must hold. */
  heldRequirements: number[];
  country?: string;
  availableBy?: string;
};

/** The values that match every applicant of a stage. */
export const NO_APPLICANT_CONDITIONS = {
  heldRequirements: [],
  country: undefined,
  availableBy: undefined,
} satisfies Partial<ApplicantFilter>;

export const DEFAULT_APPLICANT_FILTER: ApplicantFilter = {
  status: "undecided",
  order: "match",
  ...NO_APPLICANT_CONDITIONS,
};

export function countApplicantConditions({
  heldRequirements,
  country,
  availableBy,
}: ApplicantFilter): number {
  return [heldRequirements.length > 0, country, availableBy].filter(Boolean).length;
}

export function toApplicantQuery(filter: ApplicantFilter): ApplicantQuery {
  return { ...filter, heldRequirements: filter.heldRequirements.join(",") };
}

export function buildExportUrl(jobId: string, filter: ApplicantFilter): string {
  const parameters = Object.entries(toApplicantQuery(filter)).filter(([, value]) => value);
  return `/jobs/${jobId}/applications/export?${new URLSearchParams(parameters)}`;
}

type AvailabilityOption = { name: "now" | "month" | "start"; date: string };

/** The options for `availableBy`. `jobStartDate` is omitted unless it is after `today`. */
export function listAvailabilityOptions(
  today: Date,
  jobStartDate?: string | null,
): AvailabilityOption[] {
  const todayDate = toPartialDate(today, "day");
  const options: AvailabilityOption[] = [
    { name: "now", date: todayDate },
    { name: "month", date: toPartialDate(addDays(today, 30), "day") },
  ];
  return jobStartDate && jobStartDate > todayDate
    ? [...options, { name: "start", date: jobStartDate }]
    : options;
}
