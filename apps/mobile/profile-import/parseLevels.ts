import type { LanguageLevel } from "@crewgrid/api-client";

import { COMPETENCY_LEVEL_NAMES } from "../utils/profileSections";

/** The first match wins, so a CEFR code overrides a vague description such as "fluent". */
const LANGUAGE_LEVEL_PATTERNS: [RegExp, LanguageLevel][] = [
  [/^native\b|\b(bilingual|mother tongue)\b/, "native"],
  [/\bc2\b/, "full_professional"],
  [/\b(b2|c1)\b/, "professional_working"],
  [/\bb1\b/, "limited_working"],
  [/\b(a1|a2)\b/, "elementary"],
  [/\b(full|fluent|near native)\b/, "full_professional"],
  [/\blimited\b/, "limited_working"],
  [/\b(professional|advanced|upper intermediate)\b/, "professional_working"],
  [/\b(intermediate|conversational)\b/, "limited_working"],
  [/\b(elementary|basic|beginner)\b/, "elementary"],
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
