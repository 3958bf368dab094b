import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CertificationEditor } from "../../../../../components/certifications/CertificationEditor";
import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { CompetencyEditor } from "../../../../../components/profiles/editors/CompetencyEditor";
import { EducationEditor } from "../../../../../components/profiles/editors/EducationEditor";
import { EntryNotFoundScreen } from "../../../../../components/profiles/editors/EntryNotFoundScreen";
import { ExperienceEditor } from "../../../../../components/profiles/editors/ExperienceEditor";
import { GoalEditor } from "../../../../../components/profiles/editors/GoalEditor";
import { HobbyEditor } from "../../../../../components/profiles/editors/HobbyEditor";
import { LanguageEditor } from "../../../../../components/profiles/editors/LanguageEditor";
import { TrainingEditor } from "../../../../../components/profiles/editors/TrainingEditor";
import { useOwnProfileQuery } from "../../../../../hooks/profiles/useOwnProfileQuery";
import { sectionNameSchema } from "../../../../../utils/profileSections";

const EDITORS = {
  certifications: CertificationEditor,
  experiences: ExperienceEditor,
  educations: EducationEditor,
  trainings: TrainingEditor,
  competencies: CompetencyEditor,
  languages: LanguageEditor,
  hobbies: HobbyEditor,
  goals: GoalEditor,
};

export default function SectionEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { section, entryId } = useLocalSearchParams<{ section: string; entryId: string }>();
  const sectionName = sectionNameSchema.safeParse(section).data;
  const profileQuery = useOwnProfileQuery();

  if (!sectionName) return <EntryNotFoundScreen />;

  const Editor = EDITORS[sectionName];
  return (
    <QueryScreen title={t(`profiles.sections.${sectionName}.title`)} query={profileQuery}>
      {(profile) => <Editor key={entryId} profile={profile} entryId={entryId} />}
    </QueryScreen>
  );
}
