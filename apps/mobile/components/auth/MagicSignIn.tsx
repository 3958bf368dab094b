import type { Session } from "@crewgrid/api-client";
import { Stack } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useNewPasswordForm } from "../../hooks/auth/authForms";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { Button } from "../ui/Button";
import { NewPasswordField } from "./NewPasswordField";
import { StepScreen } from "./StepScreen";

export type SessionHandler = (session: Session) => void;

type RevokedPasswordStepProps = { session: Session; onComplete: SessionHandler };

function RevokedPasswordStep({ session, onComplete }: RevokedPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = useNewPasswordForm(session, onComplete);
  const skipStep = (): void => onComplete(session);
  // Leaving this screen would discard `session`, whose link or code has already been consumed.
  useAndroidBack(skipStep);

  return (
    <StepScreen
      backButton="none"
      icon={KeyRound}
      title={t("auth.revokedPassword.title")}
      summary={t("auth.revokedPassword.summary")}
      submitLabel={t("auth.revokedPassword.save")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      error={error}
    >
      <Stack.Screen options={{ gestureEnabled: false }} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t("auth.newPassword")}
        onSubmitEditing={submit}
      />
      <Button variant="text" label={t("auth.revokedPassword.skip")} onPress={skipStep} />
    </StepScreen>
  );
}

type MagicSignInProps = {
  /** Renders the step that exchanges a link or a code for a session. */
  children: (onVerified: SessionHandler) => ReactElement;
  onComplete: SessionHandler;
};

/** Completes a sign-in by link or code, first offering a new password if it revoked the old one. */
export function MagicSignIn({ children, onComplete }: MagicSignInProps): ReactElement {
  const [pendingSession, setPendingSession] = useState<Session>();
  if (pendingSession) {
    return <RevokedPasswordStep session={pendingSession} onComplete={onComplete} />;
  }
  return children((session) =>
    session.passwordRevoked ? setPendingSession(session) : onComplete(session),
  );
}
