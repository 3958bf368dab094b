import {
  formatDateRange,
  formatPartialDate,
  isEndBeforeStart,
  isPartialDate,
} from "../partialDate";

it.each([
  ["2018", "2018"],
  ["2018-03", "Mar 2018"],
  ["2018-03-01", "1 Mar 2018"],
])("formatPartialDate keeps the precision of %s", (partialDate, expected) => {
  expect(formatPartialDate(partialDate)).toBe(expected);
});

it.each(["2023-02-29", "2023-13", "23", "2023-1-1", ""])("isPartialDate refuses %j", (text) => {
  expect(isPartialDate(text)).toBe(false);
});

describe("formatDateRange", () => {
  it("reads a missing end as the present", () => {
    expect(formatDateRange("2018-03", null)).toBe("Mar 2018 – present");
  });

  it("shows equal dates once", () => {
    expect(formatDateRange("2024", "2024")).toBe("2024");
  });

  it("is empty for an undated entry", () => {
    expect(formatDateRange(null, null)).toBe("");
  });
});

it.each([
  ["2020-06", "2020-05", true],
  ["2020-06-15", "2020-06-15", false],
  ["2020-06-15", "2020-06", false],
  ["2020-06", "2020", false],
  ["2020-06", null, false],
])("isEndBeforeStart(%s, %s) is %s", (startDate, endDate, expected) => {
  expect(isEndBeforeStart(startDate, endDate)).toBe(expected);
});
