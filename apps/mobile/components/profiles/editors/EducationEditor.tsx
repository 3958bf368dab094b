import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { educationSection } from "../../../hooks/profiles/sections/educationSection";
import type { FormOf } from "../../../hooks/profiles/sections/SectionDefinition";
import { useOrganizationSuggestions } from "../../../hooks/profiles/useOrganizationSuggestions";
import { SuggestionField } from "../../forms/SuggestionField";
import { TextField } from "../../forms/TextField";
import { PeriodFields } from "./PeriodFields";
import { type EditorProps, SectionEditor } from "./SectionEditor";

function EducationFields({ form }: { form: FormOf<typeof educationSection> }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const school = useWatch({ control, name: "school" });
  const suggestions = useOrganizationSuggestions("school", school);
  return (
    <>
      <SuggestionField
        control={control}
        name="school"
        label={t("profiles.education.school")}
        placeholder={t("profiles.education.schoolPlaceholder")}
        autoCapitalize="words"
        suggestions={suggestions}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("degree")}
      />
      <TextField
        control={control}
        name="degree"
        label={t("profiles.education.degree")}
        placeholder={t("profiles.education.degreePlaceholder")}
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("field")}
      />
      <TextField
        isOptional
        control={control}
        name="field"
        label={t("profiles.education.field")}
        placeholder={t("profiles.education.fieldPlaceholder")}
        autoCapitalize="words"
      />
      <PeriodFields
        form={form}
        isCurrentLabel={t("profiles.education.isCurrent")}
        endDateHint={t("profiles.education.endDateHint")}
      />
    </>
  );
}

export function EducationEditor(props: EditorProps): ReactElement {
  return <SectionEditor {...props} section={educationSection} fields={EducationFields} />;
}
