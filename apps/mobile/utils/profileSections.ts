import type { Education, Profile } from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../i18n";

export const sectionNameSchema = z.enum([
  "certifications",
  "experiences",
  "educations",
  "trainings",
  "competencies",
  "languages",
  "hobbies",
  "goals",
]);

export type SectionName = z.infer<typeof sectionNameSchema>;

/** The names of the levels 1 to 5. */
export const COMPETENCY_LEVEL_NAMES = (
  ["beginner", "basic", "competent", "advanced", "expert"] as const
).map((key) => t(`profiles.competencyLevels.${key}`));

export const MAX_CAREER_GOALS_LENGTH = 1_000;
export const MAX_TRAINING_HOURS = 100_000;

export const NEW_ENTRY_ID = "new";

/** `entryId` is a record's id, or the index of a language or hobby. */
export function getEditorPath(
  sectionName: SectionName,
  entryId: string | number = NEW_ENTRY_ID,
): `/profile/${SectionName}/${string}` {
  return `/profile/${sectionName}/${entryId}`;
}

/** "BEng, Mechanical Engineering". An imported education may lack either part. */
export function formatQualification({
  degree,
  field,
}: Pick<Education, "degree" | "field">): string {
  return [degree, field].filter(Boolean).join(", ");
}

export function hasCareerHistory({ experiences, educations }: Profile): boolean {
  return experiences.length > 0 || educations.length > 0;
}

export function hasAnySection(profile: Profile): boolean {
  const { certifications, trainings, competencies, languages, hobbies, careerGoals } = profile;
  const otherSections = [certifications, trainings, competencies, languages, hobbies, careerGoals];
  return hasCareerHistory(profile) || otherSections.some((section) => section.length > 0);
}
