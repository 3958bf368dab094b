import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BrandTitle } from "../../components/auth/BrandTitle";
import { StepScreen } from "../../components/auth/StepScreen";
import { EmailField } from "../../components/forms/EmailField";
import { PasswordField } from "../../components/forms/PasswordField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Divider } from "../../components/ui/Divider";
import { Column, Row } from "../../components/ui/Stack";
import { useSignInForm } from "../../hooks/auth/authForms";
import { useAuthentication } from "../../hooks/useAuthentication";

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const hasSessionExpired = useAuthentication((state) => state.hasExpired);
  const { form, submit, isSubmitting, error } = useSignInForm();

  function openWithEmail(pathname: "/auth/reset-password" | "/auth/email-link"): void {
    router.push({ pathname, params: { email: form.getValues("email") || undefined } });
  }

  return (
    <StepScreen
      title={t("auth.signIn.heading")}
      titleContent={<BrandTitle />}
      summary={t("auth.signIn.summary")}
      submitLabel={t("auth.signIn.title")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      error={error}
    >
      {hasSessionExpired && <Banner message={t("auth.signIn.expired")} />}
      <EmailField
        control={form.control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        textContentType="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <Column>
        <PasswordField
          control={form.control}
          name="password"
          label={t("auth.password")}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Row>
          <Button
            variant="text"
            size="small"
            label={t("auth.signIn.forgotPassword")}
            onPress={() => openWithEmail("/auth/reset-password")}
          />
        </Row>
      </Column>
      <Divider />
      <Column gap="sm">
        <Button
          variant="neutral"
          icon={Mail}
          label={t("auth.emailLink")}
          onPress={() => openWithEmail("/auth/email-link")}
        />
        <Button
          variant="text"
          label={t("auth.signIn.signUpInstead")}
          onPress={() => router.replace("/sign-up")}
        />
      </Column>
    </StepScreen>
  );
}
