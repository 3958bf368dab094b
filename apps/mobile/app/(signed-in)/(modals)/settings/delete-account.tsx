import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PasswordField } from "../../../../components/forms/PasswordField";
import { FormScreen } from "../../../../components/layout/FormScreen";
import { DeletionCodeStep } from "../../../../components/settings/DeletionCodeStep";
import { DeletionSummary } from "../../../../components/settings/DeletionSummary";
import { Button } from "../../../../components/ui/Button";
import { useRequestCodeMutation } from "../../../../hooks/auth/useRequestCodeMutation";
import { useDeletionPasswordForm } from "../../../../hooks/settings/accountForms";
import { useCurrentUser } from "../../../../hooks/useCurrentUser";
import { useIsOnline } from "../../../../hooks/useIsOnline";

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, hasPassword } = useCurrentUser();
  const isOnline = useIsOnline();
  const codeMutation = useRequestCodeMutation({ purpose: "deleteAccount" });
  const { form, submit, isSubmitting } = useDeletionPasswordForm();

  if (codeMutation.isSuccess) return <DeletionCodeStep email={email} onBack={codeMutation.reset} />;
  if (!hasPassword) {
    return (
      <FormScreen
        title={t("settings.deletion.title")}
        submitLabel={t("settings.deletion.sendCode")}
        onSubmit={codeMutation.mutate}
        isSubmitting={codeMutation.isPending}
      >
        <DeletionSummary />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={t("settings.deletion.title")}
      submitLabel={t("settings.deletion.confirm")}
      submitVariant="danger"
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <DeletionSummary />
      <PasswordField
        control={form.control}
        name="password"
        label={t("auth.password")}
        enterKeyHint="done"
      />
      <Button
        variant="text"
        label={t("settings.deletion.useCode")}
        isLoading={codeMutation.isPending}
        isDisabled={!isOnline}
        onPress={codeMutation.mutate}
      />
    </FormScreen>
  );
}
