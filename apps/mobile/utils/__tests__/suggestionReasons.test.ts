import type { SharedTrait, TraitKind } from "@crewgrid/api-client";

import { formatReasons } from "../suggestionReasons";

function createTrait(kind: TraitKind, overrides: Partial<SharedTrait> = {}): SharedTrait {
  return { kind, name: "Brent Marine", startYear: null, endYear: null, ...overrides };
}

it.each([
  [{ startYear: 2018, endYear: 2021 }, "With you at Brent Marine, 2018–2021"],
  [{ startYear: 2018, endYear: 2018 }, "With you at Brent Marine, 2018"],
  [{ startYear: 2022 }, "With you at Brent Marine, since 2022"],
  [{}, "Also worked at Brent Marine"],
])("describes an employer with the overlap %j", (years, expected) => {
  expect(formatReasons([createTrait("employer", years)])).toBe(expected);
});

it("names only the organisation when categories are shared too", () => {
  const reasons = [createTrait("school", { name: "Granite College" }), createTrait("category")];

  expect(formatReasons(reasons)).toBe("Also studied at Granite College");
});

it("names a category that is the only reason", () => {
  const reasons = [createTrait("category", { name: "renewable_energy" })];

  expect(formatReasons(reasons)).toBe("Also in Renewable energy");
});

it.each([
  [["category", "category"], "2 categories in common"],
  [["competency"], "1 skill in common"],
  [["category", "competency", "competency"], "1 category and 2 skills in common"],
] as const)("counts the reasons %j", (kinds, expected) => {
  expect(formatReasons(kinds.map((kind) => createTrait(kind)))).toBe(expected);
});
