import { useLocalSearchParams } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MailedCodeFlow } from "../../../components/auth/MailedCodeFlow";
import { SignInCodeStep } from "../../../components/auth/SignInCodeStep";

export default function EmailLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <MailedCodeFlow
      purpose="signIn"
      initialEmail={email}
      icon={Mail}
      title={t("auth.magicLink.title")}
      summary={t("auth.magicLink.summary")}
      submitLabel={t("auth.magicLink.send")}
      codeStep={SignInCodeStep}
    />
  );
}
