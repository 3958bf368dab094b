import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { experienceSection } from "../../../hooks/profiles/sections/experienceSection";
import type { FormOf } from "../../../hooks/profiles/sections/SectionDefinition";
import { useOrganizationSuggestions } from "../../../hooks/profiles/useOrganizationSuggestions";
import { MAX_DESCRIPTION_LENGTH } from "../../../utils/validation";
import { SuggestionField } from "../../forms/SuggestionField";
import { TextField } from "../../forms/TextField";
import { PeriodFields } from "./PeriodFields";
import { type EditorProps, SectionEditor } from "./SectionEditor";

function ExperienceFields({ form }: { form: FormOf<typeof experienceSection> }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const employer = useWatch({ control, name: "employer" });
  const suggestions = useOrganizationSuggestions("employer", employer);
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t("profiles.experience.title")}
        placeholder={t("profiles.experience.titlePlaceholder")}
        autoCapitalize="words"
        autoComplete="organization-title"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("employer")}
      />
      <SuggestionField
        control={control}
        name="employer"
        label={t("profiles.experience.employer")}
        autoCapitalize="words"
        suggestions={suggestions}
        onChangeText={() => setValue("companyId", null)}
        onSelectSuggestion={({ companyId }) => setValue("companyId", companyId)}
      />
      <PeriodFields form={form} isCurrentLabel={t("profiles.experience.isCurrent")} />
      <TextField
        multiline
        isOptional
        control={control}
        name="description"
        label={t("profiles.experience.description")}
        placeholder={t("profiles.experience.descriptionPlaceholder")}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}

export function ExperienceEditor(props: EditorProps): ReactElement {
  return <SectionEditor {...props} section={experienceSection} fields={ExperienceFields} />;
}
