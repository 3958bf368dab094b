import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmEmailFlow } from "../../components/auth/ConfirmEmailFlow";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { EmptyState } from "../../components/states/EmptyState";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useGoBack } from "../../hooks/useGoBack";

export default function ConfirmEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useCurrentUser();
  const goBack = useGoBack();

  if (!emailConfirmed) return <ConfirmEmailFlow email={email} />;
  return (
    <DetailScreen title={t("auth.confirmEmail.title")}>
      <ScrollContent>
        <EmptyState
          icon={MailCheck}
          tone="success"
          title={t("auth.confirmEmail.confirmed")}
          message={email}
          action={{ label: t("common.continue"), onPress: goBack }}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
