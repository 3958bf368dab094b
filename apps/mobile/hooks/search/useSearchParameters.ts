import { zCategory, zMemberType } from "@crewgrid/api-client";
import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { COUNTRY_OPTIONS } from "../../utils/countries";

export const SEARCH_SECTIONS = ["people", "jobs", "companies", "projects"] as const;

const textParameterSchema = z.string().min(1).optional().catch(undefined);

const filtersSchema = z.object({
  category: zCategory.optional().catch(undefined),
  country: z
    .enum(COUNTRY_OPTIONS.map(({ value }) => value))
    .optional()
    .catch(undefined),
  memberType: zMemberType.optional().catch(undefined),
  employer: textParameterSchema,
  school: textParameterSchema,
});

const parametersSchema = filtersSchema.extend({
  tab: z.enum(SEARCH_SECTIONS).catch("people"),
  q: textParameterSchema,
});

type SearchSection = (typeof SEARCH_SECTIONS)[number];
export type SearchFilters = z.infer<typeof filtersSchema>;
export type FilterName = keyof SearchFilters;

export type SearchParameters = {
  section: SearchSection;
  routeText: string;
  filters: SearchFilters;
  setSection: (section: SearchSection) => void;
  setFilter: (name: FilterName, value: string | undefined) => void;
  clearFilters: () => void;
};

export function hasAnyFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

function clearFilters(): void {
  const names = Object.keys(filtersSchema.shape);
  router.setParams(Object.fromEntries(names.map((name) => [name, undefined])));
}

/** A search is kept in the route, so it survives a reload. An invalid parameter is ignored. */
export function useSearchParameters(): SearchParameters {
  const { tab, q = "", ...filters } = parametersSchema.parse(useLocalSearchParams());
  return {
    section: tab,
    routeText: q,
    filters,
    setSection: (section) => router.setParams({ tab: section }),
    setFilter: (name, value) => router.setParams({ [name]: value }),
    clearFilters,
  };
}
