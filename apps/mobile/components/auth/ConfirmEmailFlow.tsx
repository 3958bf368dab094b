import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmEmailForm } from "../../hooks/auth/authForms";
import { useRequestCodeMutation } from "../../hooks/auth/useRequestCodeMutation";
import { CodeField } from "../forms/CodeField";
import { Button } from "../ui/Button";
import { ResendCodeButton } from "./ResendCodeButton";
import { StepScreen } from "./StepScreen";

function ConfirmationCodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = useConfirmEmailForm();
  return (
    <StepScreen
      title={t("auth.code.title")}
      summary={t("auth.confirmEmail.sent", { email })}
      submitLabel={t("auth.confirmEmail.confirm")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      error={error}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t("auth.code.label")}
        hint={t("auth.code.hint")}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ResendCodeButton purpose="confirmEmail" email={email} />
    </StepScreen>
  );
}

/** Sends a code only on request, since a new one replaces the code that sign-up mailed. */
export function ConfirmEmailFlow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [hasCode, setHasCode] = useState(false);
  const { mutate, isPending } = useRequestCodeMutation("confirmEmail");

  if (hasCode) return <ConfirmationCodeStep email={email} />;
  return (
    <StepScreen
      title={t("auth.confirmEmail.title")}
      summary={t("auth.confirmEmail.summary", { email })}
      submitLabel={t("auth.confirmEmail.send")}
      onSubmit={() => mutate(email, { onSuccess: () => setHasCode(true) })}
      isSubmitting={isPending}
    >
      <Button
        variant="neutral"
        label={t("auth.confirmEmail.hasCode")}
        onPress={() => setHasCode(true)}
      />
    </StepScreen>
  );
}
