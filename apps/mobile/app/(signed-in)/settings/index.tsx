import { router } from "expo-router";
import MailWarning from "lucide-react-native/icons/mail-warning";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { MessagePrivacyControl } from "../../../components/network/MessagePrivacyControl";
import { AccountSettings } from "../../../components/settings/AccountSettings";
import { HelpLinks } from "../../../components/settings/HelpLinks";
import { PreferenceSettings } from "../../../components/settings/PreferenceSettings";
import { PrivacySettings } from "../../../components/settings/PrivacySettings";
import { SignOutRow } from "../../../components/settings/SignOutRow";
import { Banner } from "../../../components/ui/Banner";
import { ListRow } from "../../../components/ui/ListRow";
import { RowGroup } from "../../../components/ui/RowGroup";
import { Text } from "../../../components/ui/Text";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { APP_VERSION } from "../../../platform/shared/environment";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { emailConfirmed } = useCurrentUser();
  return (
    <DetailScreen title={t("settings.title")}>
      <ScrollContent>
        {!emailConfirmed && (
          <Banner
            tone="warning"
            icon={MailWarning}
            title={t("settings.unconfirmed.title")}
            message={t("settings.unconfirmed.message")}
            action={{
              label: t("settings.unconfirmed.action"),
              onPress: () => router.push("/confirm-email"),
            }}
          />
        )}
        <PreferenceSettings />
        <AccountSettings />
        <MessagePrivacyControl />
        <PrivacySettings />
        <HelpLinks />
        <RowGroup>
          <SignOutRow />
          <ListRow
            icon={Trash}
            tone="error"
            title={t("settings.deletion.title")}
            titleColor="error"
            onPress={() => router.push("/settings/delete-account")}
          />
        </RowGroup>
        <Text variant="small" color="secondary" align="center">
          {t("settings.version", { version: APP_VERSION })}
        </Text>
      </ScrollContent>
    </DetailScreen>
  );
}
