import { type SharedTrait, type TraitKind, zCategory } from "@crewgrid/api-client";

import { t } from "../i18n";
import { getCategoryName } from "./categories";

function formatYears(startYear: number, endYear: number | null): string {
  if (endYear === null) return t("search.reasons.sinceYear", { year: startYear });
  return startYear === endYear ? String(startYear) : `${startYear}–${endYear}`;
}

function formatOrganization(
  kind: "employer" | "school",
  { name, startYear, endYear }: SharedTrait,
): string {
  return startYear === null
    ? t(`search.reasons.${kind}.separate`, { name })
    : t(`search.reasons.${kind}.together`, { name, years: formatYears(startYear, endYear) });
}

function formatCounts(reasons: readonly SharedTrait[]): string {
  const countKind = (kind: TraitKind): number =>
    reasons.filter((reason) => reason.kind === kind).length;
  const [first = "", second] = (["category", "competency"] as const)
    .filter((kind) => countKind(kind) > 0)
    .map((kind) => t(`search.reasons.${kind}Count`, { count: countKind(kind) }));
  return second
    ? t("search.reasons.bothInCommon", { first, second })
    : t("search.reasons.inCommon", { first });
}

/** One line for `reasons`, which the server orders strongest first. Empty if there are none. */
export function formatReasons(reasons: readonly SharedTrait[]): string {
  const [strongest] = reasons;
  if (!strongest) return "";
  if (strongest.kind === "employer" || strongest.kind === "school") {
    return formatOrganization(strongest.kind, strongest);
  }
  if (strongest.kind === "category" && reasons.length === 1) {
    return t("search.reasons.category", { name: getCategoryName(zCategory.parse(strongest.name)) });
  }
  return formatCounts(reasons);
}
