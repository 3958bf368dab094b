import { jobFormSchema, type JobFormValues, toJobFormValues } from "../jobFormSchema";

const draft: JobFormValues = {
  ...toJobFormValues(),
  title: "Driller",
  category: "upstream",
  country: "NO",
};

const pay = { minAmount: "520", maxAmount: "", currency: "EUR", period: "day" } as const;

function listInvalidPaths(overrides: Partial<JobFormValues>) {
  const { error } = jobFormSchema.safeParse({ ...draft, ...overrides });
  return error?.issues.map(({ path }) => path.join("."));
}

it("reads empty pay and rotation fields as absent terms", () => {
  expect(jobFormSchema.parse(draft)).toMatchObject({ pay: null, rotation: null });
});

it("reads one amount as a fixed rate", () => {
  expect(jobFormSchema.parse({ ...draft, pay }).pay).toMatchObject({
    minAmount: 520,
    maxAmount: 520,
  });
});

it.each<[string, Partial<JobFormValues>]>([
  ["rotation.daysOff", { rotation: { daysOn: "14", daysOff: "" } }],
  ["pay.minAmount", { pay: { ...pay, minAmount: "competitive" } }],
  ["pay.maxAmount", { pay: { ...pay, maxAmount: "519" } }],
  ["pay.currency", { pay: { ...pay, currency: null } }],
  ["pay.period", { pay: { ...pay, period: null } }],
])("reports an incomplete or impossible term on %s", (expectedPath, overrides) => {
  expect(listInvalidPaths(overrides)).toEqual([expectedPath]);
});

it("reports a missing description together with the other errors when publishing", () => {
  expect(listInvalidPaths({ status: "open", country: null })).toEqual(["country", "description"]);
});
