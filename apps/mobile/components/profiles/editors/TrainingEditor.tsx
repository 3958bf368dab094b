import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FormOf } from "../../../hooks/profiles/sections/SectionDefinition";
import { trainingSection } from "../../../hooks/profiles/sections/trainingSection";
import { DateField } from "../../forms/DateField";
import { TextField } from "../../forms/TextField";
import { MONTH_OR_YEAR } from "./PeriodFields";
import { type EditorProps, SectionEditor } from "./SectionEditor";

function TrainingFields({ form }: { form: FormOf<typeof trainingSection> }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t("profiles.training.name")}
        placeholder={t("profiles.training.namePlaceholder")}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("provider")}
      />
      <TextField
        control={control}
        name="provider"
        label={t("profiles.training.provider")}
        placeholder={t("profiles.training.providerPlaceholder")}
        autoCapitalize="words"
      />
      <DateField
        control={control}
        name="date"
        label={t("profiles.training.date")}
        precisions={MONTH_OR_YEAR}
      />
      <TextField
        isOptional
        control={control}
        name="hours"
        label={t("profiles.training.hours")}
        inputMode="numeric"
      />
    </>
  );
}

export function TrainingEditor(props: EditorProps): ReactElement {
  return <SectionEditor {...props} section={trainingSection} fields={TrainingFields} />;
}
