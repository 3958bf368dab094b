import type { JobFilter, ListJobsData } from "@crewgrid/api-client";

import { t } from "../../i18n";
import { CATEGORY_OPTIONS } from "../categories";
import { COUNTRY_OPTIONS } from "../countries";
import { EXPERIENCE_LEVEL_OPTIONS, JOB_TYPE_OPTIONS, WORK_SITE_OPTIONS } from "./options";

export type FilterDefinition = {
  name: Exclude<keyof JobFilter, "q">;
  label: string;
  hint?: string;
  /** Absent for a filter that is on or off. */
  options?: readonly { value: string; label: string }[];
};

export const JOB_FILTERS: readonly FilterDefinition[] = [
  { name: "category", label: t("forms.category"), options: CATEGORY_OPTIONS },
  { name: "country", label: t("forms.country"), options: COUNTRY_OPTIONS },
  {
    name: "holdsCertifications",
    label: t("jobs.filters.holdsCertifications"),
    hint: t("jobs.filters.holdsCertificationsHint"),
  },
  { name: "workSite", label: t("jobs.terms.workSite"), options: WORK_SITE_OPTIONS },
  { name: "type", label: t("jobs.terms.type"), options: JOB_TYPE_OPTIONS },
  {
    name: "experienceLevel",
    label: t("jobs.terms.experienceLevel"),
    options: EXPERIENCE_LEVEL_OPTIONS,
  },
  { name: "remote", label: t("jobs.remote") },
  { name: "visaSponsorship", label: t("jobs.terms.visaSponsorship") },
];

/** The filters that are set, without the search text. */
export function listActiveFilters(filter: JobFilter): FilterDefinition[] {
  return JOB_FILTERS.filter(({ name }) => filter[name]);
}

/** The search text and the label of each set value: `["driller", "Norway", "Offshore"]`. */
export function listFilterLabels(filter: JobFilter): string[] {
  const labels = listActiveFilters(filter).map(
    ({ name, label, options }) =>
      options?.find(({ value }) => value === filter[name])?.label ?? label,
  );
  return filter.q ? [filter.q, ...labels] : labels;
}

export function isSameFilter(first: JobFilter, second: JobFilter): boolean {
  const names = ["q" as const, ...JOB_FILTERS.map(({ name }) => name)];
  return names.every((name) => (first[name] || null) === (second[name] || null));
}

/** Drops the fields that are not set, so that equal searches share one cache entry. */
export function toJobQuery(filter: JobFilter): NonNullable<ListJobsData["query"]> {
  return Object.fromEntries(Object.entries(filter).filter(([, value]) => value));
}
