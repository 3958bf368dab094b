import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CertificationEditor } from "../../../../../components/certifications/CertificationEditor";
import { CompetencyEditor } from "../../../../../components/profiles/editors/CompetencyEditor";
import { EditorFallback } from "../../../../../components/profiles/editors/EditorFallback";
import { EducationEditor } from "../../../../../components/profiles/editors/EducationEditor";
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

  if (!sectionName) return <EditorFallback title={t("profiles.title")} />;
  if (!profileQuery.data) {
    return (
      <EditorFallback title={t(`profiles.sections.${sectionName}.title`)} query={profileQuery} />
    );
  }
  const Editor = EDITORS[sectionName];
  return <Editor key={entryId} profile={profileQuery.data} entryId={entryId} />;
}
