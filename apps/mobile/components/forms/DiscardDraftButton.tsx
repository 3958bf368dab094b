import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";

type DiscardDraftButtonProps = {
  onDiscard: () => void;
  /** For a form that edits a saved record, where a bin would seem to delete that record. */
  isEdit?: boolean;
};

/** A header action that empties a form after a confirmation. Closing a form keeps its draft. */
export function DiscardDraftButton({ onDiscard, isEdit }: DiscardDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const messageKey = isEdit ? "discardChanges" : "discard";

  function discardDraft(): void {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <IconButton
        icon={isEdit ? Undo2 : Trash}
        label={t(`forms.${messageKey}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`forms.${messageKey}.title`)}
        message={t(`forms.${messageKey}.message`)}
        confirmLabel={t("forms.discard.confirm")}
        onConfirm={discardDraft}
      />
    </>
  );
}
