import { zLanguageLevel } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { languageSection } from "../../../hooks/profiles/sections/languageSection";
import type { FormOf } from "../../../hooks/profiles/sections/SectionDefinition";
import { PickerField } from "../../forms/PickerField";
import { TextField } from "../../forms/TextField";
import { type EditorProps, SectionEditor } from "./SectionEditor";

function LanguageFields({ form }: { form: FormOf<typeof languageSection> }): ReactElement {
  const { t } = useTranslation();
  const levelOptions = zLanguageLevel.options.map((value) => ({
    value,
    label: t(`profiles.languageLevels.${value}`),
  }));
  return (
    <>
      <TextField
        autoFocus={!form.getValues("name")}
        control={form.control}
        name="name"
        label={t("profiles.language.name")}
        placeholder={t("profiles.language.namePlaceholder")}
        autoCapitalize="words"
      />
      <PickerField
        control={form.control}
        name="level"
        label={t("profiles.editor.level")}
        options={levelOptions}
      />
    </>
  );
}

export function LanguageEditor(props: EditorProps): ReactElement {
  return <SectionEditor {...props} section={languageSection} fields={LanguageFields} />;
}
