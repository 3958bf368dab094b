import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useResetPasswordForm } from "../../hooks/auth/authForms";
import { CodeField } from "../forms/CodeField";
import type { CodeStepProps } from "./MailedCodeFlow";
import { NewPasswordField } from "./NewPasswordField";
import { ResendCodeButton } from "./ResendCodeButton";
import { StepScreen } from "./StepScreen";

export function ResetPasswordStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = useResetPasswordForm(email);
  return (
    <StepScreen
      title={t("auth.code.title")}
      summary={t("auth.resetPassword.sent", { email })}
      submitLabel={t("auth.resetPassword.save")}
      onBack={onBack}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      error={error}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t("auth.code.label")}
        hint={t("auth.code.hint")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t("auth.newPassword")}
        onSubmitEditing={submit}
      />
      <ResendCodeButton purpose="resetPassword" email={email} />
    </StepScreen>
  );
}
