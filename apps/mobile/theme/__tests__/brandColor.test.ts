import { colord } from "colord";

import { getReadableTextColor, parseBrandColor } from "../brandColor";

it("gives text a contrast of at least 4.5 on each of 4,096 colours", () => {
  const colors = Array.from(
    { length: 4_096 },
    (_, index) => `#${index.toString(16).padStart(3, "0")}`,
  );

  const contrasts = colors.map((color) => colord(getReadableTextColor(color)).contrast(color));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

it.each([
  ["#0e7490", "#0E7490"],
  [" 0E7490 ", "#0E7490"],
  ["fa0", "#FFAA00"],
  ["teal", null],
  ["#0E749080", null],
])("parses the brand colour %j as %j", (text, expected) => {
  expect(parseBrandColor(text)).toBe(expected);
});
