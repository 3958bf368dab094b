import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../../hooks/useIsOnline";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";

type DeleteEntryButtonProps = {
  label: string;
  entryName: string;
  isDeleting: boolean;
  onDelete: () => void;
};

export function DeleteEntryButton({
  label,
  entryName,
  isDeleting,
  onDelete,
}: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  // The sheet closes first, so that it is gone by the time that the editor's modal is dismissed.
  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={label}
        isLoading={isDeleting}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("profiles.editor.deleteTitle")}
        message={t("profiles.editor.deleteMessage", { name: entryName })}
        confirmLabel={t("common.delete")}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
