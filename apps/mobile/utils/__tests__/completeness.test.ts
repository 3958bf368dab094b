import { getNextCriterion } from "../completeness";

it.each([
  ["professional", "experience"],
  ["graduate", "education"],
  ["student", "education"],
] as const)("asks a %s for their %s first", (memberType, expectedCriterion) => {
  const criterion = getNextCriterion({ memberType, missingCriteria: ["experience", "education"] });

  expect(criterion).toBe(expectedCriterion);
});

it("asks a graduate for a job when only that and a certificate are missing", () => {
  const criterion = getNextCriterion({
    memberType: "graduate",
    missingCriteria: ["experience", "certification_or_training"],
  });

  expect(criterion).toBe("experience");
});
