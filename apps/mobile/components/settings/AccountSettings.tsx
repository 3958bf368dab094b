import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRevokeOtherSessionsMutation } from "../../hooks/settings/useRevokeOtherSessionsMutation";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { showSuccessToast } from "../../utils/toast";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

function OtherDevicesRow(): ReactElement {
  const { t } = useTranslation();
  const revokeMutation = useRevokeOtherSessionsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={MonitorSmartphone}
        title={t("settings.otherDevices.title")}
        subtitle={t("settings.otherDevices.hint")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmWriteSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("settings.otherDevices.confirmTitle")}
        message={t("settings.otherDevices.confirmMessage")}
        confirmLabel={t("settings.otherDevices.confirm")}
        mutation={revokeMutation}
        onSuccess={() => showSuccessToast(t("settings.otherDevices.done"))}
      />
    </>
  );
}

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { email, hasPassword } = useCurrentUser();
  const passwordAction = hasPassword ? "change" : "set";
  return (
    <RowGroup title={t("settings.groups.account")}>
      <ListRow
        icon={Mail}
        title={t("settings.email.title")}
        subtitle={email}
        onPress={() => router.push("/settings/email")}
      />
      <ListRow
        icon={KeyRound}
        title={t(`settings.password.${passwordAction}`)}
        subtitle={t(`settings.password.${passwordAction}Hint`)}
        onPress={() => router.push("/settings/password")}
      />
      <OtherDevicesRow />
    </RowGroup>
  );
}
