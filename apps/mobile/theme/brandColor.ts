import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

// Only with pure black does one of the two reach a contrast of 4.5 on every colour.
const LIGHT_TEXT = "#FFFFFF";
const DARK_TEXT = "#000000";

export function getReadableTextColor(backgroundColor: string): string {
  return colord(LIGHT_TEXT).isReadable(backgroundColor) ? LIGHT_TEXT : DARK_TEXT;
}

/** Returns `#RRGGBB` for three or six hexadecimal digits with an optional `#`, or else `null`. */
export function parseBrandColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
