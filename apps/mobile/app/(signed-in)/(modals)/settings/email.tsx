import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../../../components/layout/FormScreen";
import { ChangeEmailFlow } from "../../../../components/settings/ChangeEmailFlow";
import { EmptyState } from "../../../../components/states/EmptyState";
import { useCurrentUser } from "../../../../hooks/useCurrentUser";

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();

  if (hasPassword) return <ChangeEmailFlow />;
  return (
    <FormScreen
      title={t("settings.email.title")}
      submitLabel={t("settings.password.set")}
      onSubmit={() => router.push("/settings/password")}
    >
      <EmptyState
        icon={KeyRound}
        title={t("settings.email.passwordNeededTitle")}
        message={t("settings.email.passwordNeeded")}
      />
    </FormScreen>
  );
}
