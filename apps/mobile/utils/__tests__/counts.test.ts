import { formatCount } from "../counts";

it.each([
  [999, "999"],
  [1_000, "1k"],
  [1_290, "1.2k"],
  [999_999, "999k"],
  [1_500_000, "1.5M"],
])("formatCount shows %d as %s", (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
