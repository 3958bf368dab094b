import type { ReactElement } from "react";
import type { FieldPath, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_HEADLINE_LENGTH } from "../../utils/validation";
import { TextField } from "./TextField";

type NameAndHeadline = { name: string; headline: string };

type NameAndHeadlineFieldsProps<Values extends NameAndHeadline, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
};

export function NameAndHeadlineFields<Values extends NameAndHeadline, Output>({
  form: { control, setFocus },
}: NameAndHeadlineFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  // TypeScript cannot resolve the field paths of a generic form.
  const namePath = "name" as FieldPath<Values>;
  const headlinePath = "headline" as FieldPath<Values>;

  return (
    <>
      <TextField
        control={control}
        name={namePath}
        label={t("onboarding.details.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus(headlinePath)}
      />
      <TextField
        control={control}
        name={headlinePath}
        label={t("onboarding.details.headline")}
        placeholder={t("onboarding.details.headlinePlaceholder")}
        maxLength={MAX_HEADLINE_LENGTH}
        autoComplete="organization-title"
        enterKeyHint="done"
      />
    </>
  );
}
