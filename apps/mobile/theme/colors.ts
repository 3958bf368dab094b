import type { Theme, Tone } from "./tokens";

/** The colours that text and icons can take. A tone stands for its foreground. */
export type ColorName =
  "default" | "secondary" | "onPrimary" | "accent" | "onAccent" | "like" | Tone;

export function resolveColor(theme: Theme, name: ColorName): string {
  switch (name) {
    case "default":
      return theme.colors.text;
    case "secondary":
      return theme.colors.textSecondary;
    case "onPrimary":
    case "accent":
    case "onAccent":
    case "like":
      return theme.colors[name];
    default:
      return theme.tones[name].foreground;
  }
}

/** Maps an id to the same entry of `palette` on every device. */
export function selectById<Entry>(palette: readonly [Entry, ...Entry[]], id: string): Entry {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return palette[checksum % palette.length] ?? palette[0];
}
