import { parseLanguageLevel, parseSkillLevel } from "../parseLevels";

it.each([
  ["Elementary proficiency", "elementary"],
  ["Limited working proficiency", "limited_working"],
  ["Professional working proficiency", "professional_working"],
  ["FULL_PROFESSIONAL", "full_professional"],
  ["Native speaker", "native"],
  ["Non-native, B2", "professional_working"],
  ["Native, fluent", "native"],
  ["Intermediate (B2)", "professional_working"],
  ["Upper-intermediate", "professional_working"],
  ["Getting by", null],
])("reads the language level %s as %s", (text, expectedLevel) => {
  expect(parseLanguageLevel(text)).toBe(expectedLevel);
});

it.each([
  ["Beginner", 1],
  ["Master.", 5],
  ["4", 4],
  ["80", null],
])("reads the skill level %s as %s", (text, expectedLevel) => {
  expect(parseSkillLevel(text)).toBe(expectedLevel);
});
