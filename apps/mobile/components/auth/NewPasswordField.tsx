import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MIN_PASSWORD_LENGTH } from "../../utils/validation";
import { PasswordField } from "../forms/PasswordField";
import type { TextFieldProps } from "../forms/TextField";

export function NewPasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      enterKeyHint="done"
      hint={t("auth.passwordHint", { minLength: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
