import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSignInCodeForm } from "../../hooks/auth/authForms";
import { useSession } from "../../hooks/useSession";
import { CodeField } from "../forms/CodeField";
import { MagicSignIn, type SessionHandler } from "./MagicSignIn";
import type { CodeStepProps } from "./MailedCodeFlow";
import { ResendCodeButton } from "./ResendCodeButton";
import { StepScreen } from "./StepScreen";

function SignInCodeForm({
  email,
  onBack,
  onVerified,
}: CodeStepProps & { onVerified: SessionHandler }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = useSignInCodeForm(email, onVerified);
  return (
    <StepScreen
      title={t("auth.code.title")}
      summary={t("auth.magicLink.sent", { email })}
      submitLabel={t("auth.signIn.title")}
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
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ResendCodeButton purpose="signIn" email={email} />
    </StepScreen>
  );
}

export function SignInCodeStep(props: CodeStepProps): ReactElement {
  const { startSession } = useSession();
  return (
    <MagicSignIn onComplete={startSession}>
      {(onVerified) => <SignInCodeForm {...props} onVerified={onVerified} />}
    </MagicSignIn>
  );
}
