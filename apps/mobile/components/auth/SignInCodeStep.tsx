import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSignInCodeForm } from "../../hooks/auth/authForms";
import { useSession } from "../../hooks/useSession";
import { MagicSignIn, type SessionHandler } from "./MagicSignIn";
import type { CodeStepProps } from "./MailedCodeFlow";
import { CodeStepScreen } from "./CodeStepScreen";

function SignInCodeForm({
  email,
  onBack,
  onVerified,
}: CodeStepProps & { onVerified: SessionHandler }): ReactElement {
  const { t } = useTranslation();
  const codeForm = useSignInCodeForm(email, onVerified);
  return (
    <CodeStepScreen
      request={{ purpose: "signIn", email }}
      codeForm={codeForm}
      summary={t("auth.magicLink.sent", { email })}
      submitLabel={t("auth.signIn.title")}
      onBack={onBack}
    />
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
