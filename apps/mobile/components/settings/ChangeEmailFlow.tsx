import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useEmailCodeForm, useEmailRequestForm } from "../../hooks/settings/accountForms";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsOnline } from "../../hooks/useIsOnline";
import { showSuccessToast } from "../../utils/toast";
import { CodeField } from "../forms/CodeField";
import { EmailField } from "../forms/EmailField";
import { PasswordField } from "../forms/PasswordField";
import { FormScreen } from "../layout/FormScreen";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

type EmailCodeStepProps = {
  email: string;
  onBack: () => void;
  onResend: () => void;
  isResending: boolean;
};

function EmailCodeStep({ email, onBack, onResend, isResending }: EmailCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, submit, isSubmitting } = useEmailCodeForm(email, useGoBack("/settings"));
  return (
    <FormScreen
      title={t("settings.email.title")}
      backButton="back"
      onBack={onBack}
      submitLabel={t("settings.email.save")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Text color="secondary">{t("settings.email.sent", { email })}</Text>
      <CodeField
        control={form.control}
        name="code"
        label={t("auth.code.label")}
        hint={t("auth.code.hint")}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="text"
        label={t("auth.code.resend")}
        isLoading={isResending}
        isDisabled={!isOnline}
        onPress={onResend}
      />
    </FormScreen>
  );
}

/** Takes the new address and the password, then the code that was mailed to that address. */
export function ChangeEmailFlow(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [recipient, setRecipient] = useState<string>();
  const { form, submit, isSubmitting } = useEmailRequestForm((email) => {
    if (recipient) showSuccessToast(t("auth.code.resent"));
    setRecipient(email);
  });

  if (recipient) {
    return (
      <EmailCodeStep
        email={recipient}
        onBack={() => setRecipient(undefined)}
        onResend={submit}
        isResending={isSubmitting}
      />
    );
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
