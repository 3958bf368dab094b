import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { goalSection } from "../../../hooks/profiles/sections/goalSection";
import type { FormOf } from "../../../hooks/profiles/sections/SectionDefinition";
import { MAX_CAREER_GOALS_LENGTH } from "../../../utils/profileSections";
import { TextField } from "../../forms/TextField";
import { type EditorProps, SectionEditor } from "./SectionEditor";

function GoalFields({ form }: { form: FormOf<typeof goalSection> }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      multiline
      control={form.control}
      name="careerGoals"
      label={t("profiles.sections.goals.title")}
      placeholder={t("profiles.goals.placeholder")}
      maxLength={MAX_CAREER_GOALS_LENGTH}
    />
  );
}

export function GoalEditor(props: EditorProps): ReactElement {
  return <SectionEditor {...props} section={goalSection} fields={GoalFields} />;
}
