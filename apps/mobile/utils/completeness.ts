import type { CompletenessCriterion, Profile } from "@crewgrid/api-client";

import { isEarlyCareer } from "./memberTypes";

/** A job and a certificate come last for an early-career member, who may have neither. */
const EARLY_CAREER_CRITERIA: CompletenessCriterion[] = [
  "education",
  "headline",
  "competencies",
  "career_goals",
  "photo",
  "language",
  "hobbies",
  "experience",
  "certification_or_training",
];

export function getNextCriterion({
  memberType,
  missingCriteria,
}: Pick<Profile, "memberType" | "missingCriteria">): CompletenessCriterion | undefined {
  return isEarlyCareer(memberType)
    ? EARLY_CAREER_CRITERIA.find((criterion) => missingCriteria.includes(criterion))
    : missingCriteria[0];
}
