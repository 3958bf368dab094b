import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../hooks/useSession";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ListRow } from "../ui/ListRow";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t("settings.signOut.title")}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("settings.signOut.confirmTitle")}
        message={t("settings.signOut.confirmMessage")}
        confirmLabel={t("settings.signOut.confirm")}
        onConfirm={signOut}
      />
    </>
  );
}
