import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { darkTheme, lightTheme, logoColors } from "../tokens";

const MIN_TEXT_CONTRAST = 4.5;

extend([a11yPlugin]);

describe.each([lightTheme, darkTheme])("$scheme theme", ({ colors, tones }) => {
  it.each([
    ["text", "page"],
    ["text", "card"],
    ["text", "field"],
    ["text", "toast"],
    ["textSecondary", "page"],
    ["textSecondary", "card"],
    ["textSecondary", "field"],
    ["onPrimary", "primary"],
    ["onPrimary", "danger"],
    ["onAccent", "accent"],
    ["accent", "navigation"],
    ["navigationInactive", "navigation"],
    ["like", "card"],
  ] as const)("keeps %s readable on %s", (foreground, background) => {
    const ratio = colord(colors[foreground]).contrast(colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))("keeps the %s tone readable on every surface", (_name, tone) => {
    const ratios = [tone.background, colors.card, colors.page].map((background) =>
      colord(tone.foreground).contrast(background),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(logoColors)("keeps company initials readable on %s", (background) => {
  const ratio = colord(lightTheme.colors.onPrimary).contrast(background);
  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
