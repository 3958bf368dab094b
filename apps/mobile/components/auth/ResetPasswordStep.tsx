import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useResetPasswordForm } from "../../hooks/auth/authForms";
import type { CodeStepProps } from "./MailedCodeFlow";
import { NewPasswordField } from "./NewPasswordField";
import { CodeStepScreen } from "./CodeStepScreen";

export function ResetPasswordStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const codeForm = useResetPasswordForm(email);
  return (
    <CodeStepScreen
      request={{ purpose: "resetPassword", email }}
      codeForm={codeForm}
      nextFieldName="password"
      summary={t("auth.resetPassword.sent", { email })}
      submitLabel={t("auth.resetPassword.save")}
      onBack={onBack}
    >
      <NewPasswordField
        control={codeForm.form.control}
        name="password"
        label={t("auth.newPassword")}
        onSubmitEditing={codeForm.submit}
      />
    </CodeStepScreen>
  );
}
