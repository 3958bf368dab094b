import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "../forms/TextField";

export function WebsiteField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, "label">,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("companies.website")}
      placeholder={t("companies.websitePlaceholder")}
      inputMode="url"
      autoComplete="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
