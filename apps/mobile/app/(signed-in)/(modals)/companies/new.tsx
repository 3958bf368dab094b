import { router } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanyEditor } from "../../../../components/companies/CompanyEditor";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { ScrollContent } from "../../../../components/layout/ScrollContent";
import { EmptyState } from "../../../../components/states/EmptyState";
import { useCurrentUser } from "../../../../hooks/useCurrentUser";
import { useReplaceScreen } from "../../../../hooks/useReplaceScreen";

export default function NewCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useCurrentUser();
  const replaceScreen = useReplaceScreen();

  if (emailConfirmed) {
    return <CompanyEditor onSaved={({ id }) => replaceScreen(`/companies/${id}/console`)} />;
  }
  return (
    <DetailScreen title={t("companies.form.createTitle")} backButton="close">
      <ScrollContent>
        <EmptyState
          icon={MailCheck}
          title={t("companies.form.confirmEmail.title")}
          message={t("companies.form.confirmEmail.message", { email })}
          action={{
            label: t("companies.form.confirmEmail.action"),
            onPress: () => router.push("/confirm-email"),
          }}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
