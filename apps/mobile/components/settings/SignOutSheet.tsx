import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../hooks/useSession";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import type { SheetProps } from "../ui/Sheet";

export function SignOutSheet(sheetProps: Pick<SheetProps, "isOpen" | "onClose">): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t("settings.signOut.confirmTitle")}
      message={t("settings.signOut.confirmMessage")}
      confirmLabel={t("settings.signOut.confirm")}
      onConfirm={signOut}
    />
  );
}
