import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../ui/ListRow";
import { SignOutSheet } from "./SignOutSheet";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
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
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
