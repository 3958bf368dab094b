import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NewPasswordField } from "../../../../components/auth/NewPasswordField";
import { PasswordField } from "../../../../components/forms/PasswordField";
import { FormScreen } from "../../../../components/layout/FormScreen";
import { Banner } from "../../../../components/ui/Banner";
import { Text } from "../../../../components/ui/Text";
import { usePasswordForm } from "../../../../hooks/settings/accountForms";
import { useCurrentUser } from "../../../../hooks/useCurrentUser";
import { useGoBack } from "../../../../hooks/useGoBack";

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();
  const { form, submit, isSubmitting } = usePasswordForm(useGoBack("/settings"));
  return (
    <FormScreen
      title={t(hasPassword ? "settings.password.change" : "settings.password.set")}
      submitLabel={t("settings.password.save")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Text color="secondary">{t("settings.password.summary")}</Text>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t("settings.password.current")}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t("auth.newPassword")}
        onSubmitEditing={submit}
      />
      {hasPassword && <Banner message={t("settings.password.forgotten")} />}
    </FormScreen>
  );
}
