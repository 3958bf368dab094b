import type { CompletenessCriterion, Profile } from "@crewgrid/api-client";
import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getNextCriterion } from "../../utils/completeness";
import { getEditorPath } from "../../utils/profileSections";
import { ListRow } from "../ui/ListRow";
import { ProgressRing } from "../ui/ProgressRing";
import { RowGroup } from "../ui/RowGroup";

const FULL_SCORE = 100;
const POINTS_PER_STEP = 10;

const STEP_PATHS: Record<CompletenessCriterion, Href> = {
  photo: "/profile/edit",
  headline: "/profile/edit",
  experience: getEditorPath("experiences"),
  education: getEditorPath("educations"),
  certification_or_training: getEditorPath("certifications"),
  competencies: getEditorPath("competencies"),
  language: getEditorPath("languages"),
  career_goals: getEditorPath("goals"),
  hobbies: getEditorPath("hobbies"),
};

/** The score and the next step, until the profile is full. */
export function CompletenessCard({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const nextCriterion = getNextCriterion(profile);
  const remainingStepCount = (FULL_SCORE - profile.completeness) / POINTS_PER_STEP;
  if (!nextCriterion || remainingStepCount === 0) return null;

  return (
    <RowGroup>
      <ListRow
        leading={
          <ProgressRing
            progress={profile.completeness / FULL_SCORE}
            label={t("profiles.completeness.label")}
          />
        }
        title={t("profiles.completeness.title", { count: remainingStepCount })}
        subtitle={t(`profiles.completeness.steps.${nextCriterion}`)}
        onPress={() => router.push(STEP_PATHS[nextCriterion])}
      />
    </RowGroup>
  );
}
