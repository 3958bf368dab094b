import { type ComponentType, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRequestCodeForm } from "../../hooks/auth/authForms";
import type { SignedOutCodePurpose } from "../../hooks/auth/useRequestCodeMutation";
import { EmailField } from "../forms/EmailField";
import { StepScreen, type StepScreenProps } from "./StepScreen";

export type CodeStepProps = { email: string; onBack: () => void };

type MailedCodeFlowProps = Pick<StepScreenProps, "icon" | "title" | "summary" | "submitLabel"> & {
  purpose: SignedOutCodePurpose;
  initialEmail?: string;
  codeStep: ComponentType<CodeStepProps>;
};

/** Asks for an address and mails it a code, then shows `codeStep`. */
export function MailedCodeFlow({
  purpose,
  initialEmail = "",
  codeStep: CodeStep,
  ...stepProps
}: MailedCodeFlowProps): ReactElement {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string>();
  const { form, submit, isSubmitting, error } = useRequestCodeForm(
    purpose,
    initialEmail,
    setRecipient,
  );

  if (recipient) return <CodeStep email={recipient} onBack={() => setRecipient(undefined)} />;
  return (
    <StepScreen {...stepProps} onSubmit={submit} isSubmitting={isSubmitting} error={error}>
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </StepScreen>
  );
}
