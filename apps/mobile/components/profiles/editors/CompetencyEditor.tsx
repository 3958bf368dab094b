import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { competencySection } from "../../../hooks/profiles/sections/competencySection";
import type { FormOf } from "../../../hooks/profiles/sections/SectionDefinition";
import { COMPETENCY_LEVEL_NAMES } from "../../../utils/profileSections";
import { ChoiceField } from "../../forms/ChoiceField";
import { TextField } from "../../forms/TextField";
import { type EditorProps, SectionEditor } from "./SectionEditor";

const LEVEL_OPTIONS = COMPETENCY_LEVEL_NAMES.map((label, index) => ({ value: index + 1, label }));

function CompetencyFields({ form }: { form: FormOf<typeof competencySection> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        autoFocus={!form.getValues("name")}
        control={form.control}
        name="name"
        label={t("profiles.competency.name")}
        placeholder={t("profiles.competency.namePlaceholder")}
      />
      <ChoiceField
        control={form.control}
        name="level"
        label={t("profiles.editor.level")}
        options={LEVEL_OPTIONS}
      />
    </>
  );
}

export function CompetencyEditor(props: EditorProps): ReactElement {
  return <SectionEditor {...props} section={competencySection} fields={CompetencyFields} />;
}
