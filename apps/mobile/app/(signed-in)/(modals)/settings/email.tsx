import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { ScrollContent } from "../../../../components/layout/ScrollContent";
import { ChangeEmailFlow } from "../../../../components/settings/ChangeEmailFlow";
import { EmptyState } from "../../../../components/states/EmptyState";
import { useCurrentUser } from "../../../../hooks/useCurrentUser";

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();

  if (hasPassword) return <ChangeEmailFlow />;
  return (
    <DetailScreen title={t("settings.email.title")} backButton="close">
      <ScrollContent>
        <EmptyState
          icon={KeyRound}
          title={t("settings.email.passwordNeededTitle")}
          message={t("settings.email.passwordNeeded")}
          action={{
            label: t("settings.password.set"),
            onPress: () => router.push("/settings/password"),
          }}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
