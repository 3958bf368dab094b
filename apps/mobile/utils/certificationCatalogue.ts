import type { CatalogueCertification } from "@crewgrid/api-client";
import { addMonths } from "date-fns/addMonths";

import { getDatePrecision, getPeriodStart, toPartialDate } from "./partialDate";
import { normalizeForSearch } from "./nameSearch";

type CatalogueOption = {
  value: string;
  label: string;
  description: string;
  keywords: string[];
};

/** An entry in the shape that `OptionSheet`, `SuggestionField` and `searchByName` take. */
export function toCatalogueOption(entry: CatalogueCertification): CatalogueOption {
  return {
    value: entry.id,
    label: entry.name,
    description: entry.issuer,
    keywords: [...entry.aliases, `${entry.issuer} ${entry.name}`],
  };
}

/** Finds the entry whose name or alias was typed in full. The server decides the stored link. */
export function findCatalogueEntry(
  catalogue: CatalogueCertification[],
  typedName: string,
): CatalogueCertification | undefined {
  const normalizedName = normalizeForSearch(typedName);
  return catalogue.find((entry) =>
    [entry.name, ...toCatalogueOption(entry).keywords].some(
      (name) => normalizeForSearch(name) === normalizedName,
    ),
  );
}

/** The usual expiry, at the precision of `issueDate`. */
export function calculateExpiryDate(issueDate: string, validityMonths: number): string {
  const expiry = addMonths(getPeriodStart(issueDate), validityMonths);
  return toPartialDate(expiry, getDatePrecision(issueDate));
}
