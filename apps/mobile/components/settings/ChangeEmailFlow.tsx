import type { Credentials } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useEmailCodeForm, useEmailRequestForm } from "../../hooks/settings/accountForms";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useGoBack } from "../../hooks/useGoBack";
import { CodeStepScreen } from "../auth/CodeStepScreen";
import { EmailField } from "../forms/EmailField";
import { PasswordField } from "../forms/PasswordField";
import { FormScreen } from "../layout/FormScreen";
import { Text } from "../ui/Text";

type EmailCodeStepProps = { credentials: Credentials; onBack: () => void };

function EmailCodeStep({
  credentials: { email, password },
  onBack,
}: EmailCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const codeForm = useEmailCodeForm(email, useGoBack("/settings"));
  return (
    <CodeStepScreen
      request={{ purpose: "changeEmail", email, password }}
      codeForm={codeForm}
      summary={t("auth.code.sent", { email })}
      submitLabel={t("settings.email.save")}
      onBack={onBack}
    />
  );
}

/** Takes the new address and the password, then the code that was mailed to that address. */
export function ChangeEmailFlow(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [credentials, setCredentials] = useState<Credentials>();
  const { form, submit, isSubmitting } = useEmailRequestForm(setCredentials);

  if (credentials) {
    return <EmailCodeStep credentials={credentials} onBack={() => setCredentials(undefined)} />;
  }
  return (
    <FormScreen
      title={t("settings.email.title")}
      submitLabel={t("settings.email.send")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Text color="secondary">{t("settings.email.summary", { email: user.email })}</Text>
      <EmailField
        control={form.control}
        name="email"
        label={t("settings.email.newEmail")}
        placeholder={t("auth.emailPlaceholder")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("auth.password")}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
