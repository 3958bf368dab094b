import MailCheck from "lucide-react-native/icons/mail-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmEmailForm } from "../../hooks/auth/authForms";
import { useRequestCodeMutation } from "../../hooks/auth/useRequestCodeMutation";
import { Button } from "../ui/Button";
import { CodeStepScreen } from "./CodeStepScreen";
import { StepScreen } from "./StepScreen";

function ConfirmationCodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const codeForm = useConfirmEmailForm();
  return (
    <CodeStepScreen
      request={{ purpose: "confirmEmail" }}
      codeForm={codeForm}
      summary={t("auth.code.sent", { email })}
      submitLabel={t("auth.confirmEmail.confirm")}
    />
  );
}

/** Sends a code only on request, since a new one replaces the code that sign-up mailed. */
export function ConfirmEmailFlow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [hasCode, setHasCode] = useState(false);
  const { mutate, isPending } = useRequestCodeMutation({ purpose: "confirmEmail" }, () =>
    setHasCode(true),
  );

  if (hasCode) return <ConfirmationCodeStep email={email} />;
  return (
    <StepScreen
      icon={MailCheck}
      title={t("auth.confirmEmail.title")}
      summary={t("auth.confirmEmail.summary", { email })}
      submitLabel={t("auth.confirmEmail.send")}
      onSubmit={mutate}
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
