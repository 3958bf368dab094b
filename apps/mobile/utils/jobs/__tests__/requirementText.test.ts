import type { RequirementMatch } from "@crewgrid/api-client";

import { describeRequirement, formatMatchSummary } from "../requirementText";

const bosiet: RequirementMatch = {
  accepted: [{ id: "opito-bosiet", name: "BOSIET" }],
  status: "valid",
  coveredBy: ["BOSIET"],
  expiresOn: "2029-08-31",
  certificationId: null,
};

it.each<[Partial<RequirementMatch>, string]>([
  [{}, "Valid until Aug\u00a02029"],
  [{ expiresOn: null }, "Valid, does not expire"],
  [{ status: "equivalent", coveredBy: ["FOET"] }, "Covered by your FOET, until Aug\u00a02029"],
  [{ status: "expires_before_start" }, "Expires 31 Aug 2029, before the job starts"],
  [{ status: "expired", coveredBy: ["FOET"] }, "FOET · Expired 31 Aug 2029"],
  [{ status: "expiry_unknown", expiresOn: null }, "Expiry not stated"],
  [{ status: "missing", coveredBy: [], expiresOn: null }, "Not on your profile"],
])("describes %j as %s", (overrides, expected) => {
  expect(describeRequirement({ ...bosiet, ...overrides }, "self")).toBe(expected);
});

it("describes an applicant in the third person", () => {
  expect(describeRequirement({ ...bosiet, status: "missing" }, "applicant")).toBe(
    "Not on their profile",
  );
});

it.each([
  ["2027-01-08", "1 of 1 today"],
  ["2027-01-09", "1 of 1 on the start date"],
])("summarises a match evaluated on %s as %s", (evaluatedOn, expected) => {
  const match = { heldCount: 1, evaluatedOn, requirements: [bosiet] };

  expect(formatMatchSummary(match, new Date("2027-01-08T23:00:00Z"))).toBe(expected);
});
