import type { CatalogueCertification } from "@crewgrid/api-client";

import { calculateExpiryDate, findCatalogueEntry } from "../certificationCatalogue";

const bosiet: CatalogueCertification = {
  id: "opito-bosiet",
  name: "BOSIET",
  issuer: "OPITO",
  aliases: ["offshore survival"],
  validityMonths: 48,
  satisfiesIds: [],
  isBundle: false,
  isMedical: false,
  category: "marine_and_offshore",
};

describe("findCatalogueEntry", () => {
  it.each(["bosiet ", "Offshore Survival", "OPITO BOSIET"])("finds the entry for %p", (name) => {
    expect(findCatalogueEntry([bosiet], name)).toBe(bosiet);
  });

  it("finds nothing for part of a name", () => {
    expect(findCatalogueEntry([bosiet], "offshore")).toBeUndefined();
  });
});

describe("calculateExpiryDate", () => {
  it.each([
    ["2025-08-14", "2027-08-14"],
    ["2025-08", "2027-08"],
    ["2025", "2027"],
  ])("keeps the precision of %s", (issueDate, expected) => {
    expect(calculateExpiryDate(issueDate, 24)).toBe(expected);
  });

  it("moves a leap day to the end of February", () => {
    expect(calculateExpiryDate("2024-02-29", 24)).toBe("2026-02-28");
  });
});
