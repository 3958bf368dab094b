import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BrandTitle } from "../../components/auth/BrandTitle";
import { NewPasswordField } from "../../components/auth/NewPasswordField";
import { SignUpAgreement } from "../../components/auth/SignUpAgreement";
import { StepScreen } from "../../components/auth/StepScreen";
import { EmailField } from "../../components/forms/EmailField";
import { Button } from "../../components/ui/Button";
import { useSignUpForm } from "../../hooks/auth/authForms";

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = useSignUpForm();
  return (
    <StepScreen
      title={t("auth.signUp.title")}
      titleContent={<BrandTitle />}
      summary={t("auth.signUp.summary")}
      submitLabel={t("auth.createAccount")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      error={error}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        textContentType="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t("auth.password")}
        onSubmitEditing={submit}
      />
      <SignUpAgreement />
      <Button
        variant="text"
        label={t("auth.signUp.signInInstead")}
        onPress={() => router.replace("/sign-in")}
      />
    </StepScreen>
  );
}
