import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";

/** A header action that empties a form after a confirmation. Closing a form keeps its draft. */
export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("forms.discard.label")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("forms.discard.title")}
        message={t("forms.discard.message")}
        confirmLabel={t("forms.discard.confirm")}
        onConfirm={discardDraft}
      />
    </>
  );
}
