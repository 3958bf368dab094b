import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";

export function DiscardImportButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("profileImport.discard.label")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("profileImport.discard.title")}
        message={t("profileImport.discard.message")}
        confirmLabel={t("forms.discard.confirm")}
        onConfirm={onDiscard}
      />
    </>
  );
}
