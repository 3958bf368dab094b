import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hobbySection } from "../../../hooks/profiles/sections/hobbySection";
import type { FormOf } from "../../../hooks/profiles/sections/SectionDefinition";
import { TextField } from "../../forms/TextField";
import { type EditorProps, SectionEditor } from "./SectionEditor";

function HobbyFields({ form }: { form: FormOf<typeof hobbySection> }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      control={form.control}
      name="name"
      label={t("profiles.hobby.name")}
      placeholder={t("profiles.hobby.namePlaceholder")}
      enterKeyHint="done"
    />
  );
}

export function HobbyEditor(props: EditorProps): ReactElement {
  return <SectionEditor {...props} section={hobbySection} fields={HobbyFields} />;
}
