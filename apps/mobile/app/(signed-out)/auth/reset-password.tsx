import { useLocalSearchParams } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MailedCodeFlow } from "../../../components/auth/MailedCodeFlow";
import { ResetPasswordStep } from "../../../components/auth/ResetPasswordStep";

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <MailedCodeFlow
      purpose="resetPassword"
      initialEmail={email}
      icon={KeyRound}
      title={t("auth.resetPassword.title")}
      summary={t("auth.resetPassword.summary")}
      submitLabel={t("auth.resetPassword.send")}
      codeStep={ResetPasswordStep}
    />
  );
}
