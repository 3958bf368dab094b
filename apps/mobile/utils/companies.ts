import type { CompanyOverview } from "@crewgrid/api-client";

import { getCategoryName } from "./categories";
import { getCountryName } from "./countries";
import { joinDetails } from "./text";

/** "Renewable energy · Germany", or whichever part is present. */
export function formatCompanyDetails({ category, country }: CompanyOverview): string {
  return joinDetails(category && getCategoryName(category), country && getCountryName(country));
}
