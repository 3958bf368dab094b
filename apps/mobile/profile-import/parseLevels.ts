import type { LanguageLevel } from "@crewgrid/api-client";

import { COMPETENCY_LEVEL_NAMES } from "../utils/profileSections";

/** LinkedIn's labels, CEFR levels and everyday words. The first match wins. */
const LANGUAGE_LEVEL_PATTERNS: [RegExp, LanguageLevel][] = [
  [/\b(full|fluent|near native|c2)\b/, "full_professional"],
  [/^native\b|\b(bilingual|mother tongue)\b/, "native"],
  [/\b(limited|intermediate|conversational|b1)\b/, "limited_working"],
  [/\b(professional|advanced|b2|c1)\b/, "professional_working"],
  [/\b(elementary|basic|beginner|a1|a2)\b/, "elementary"],
];

/** The profile's own level names, and the other words that JSON Resume files use. */
const SKILL_LEVELS_BY_NAME = new Map([
  ...COMPETENCY_LEVEL_NAMES.map((name, index) => [name.toLowerCase(), index + 1] as const),
  ["novice", 1],
  ["intermediate", 3],
  ["master", 5],
]);

function normalizeLevelText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** A level is free text in the source and optional on a profile, so an unknown one is null. */
export function parseLanguageLevel(text: string): LanguageLevel | null {
  const words = normalizeLevelText(text);
  return LANGUAGE_LEVEL_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

export function parseSkillLevel(text: string): number | null {
  const words = normalizeLevelText(text);
  return /^[1-5]$/.test(words) ? Number(words) : (SKILL_LEVELS_BY_NAME.get(words) ?? null);
}
