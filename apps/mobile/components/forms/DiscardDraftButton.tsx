import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";

type DiscardDraftButtonProps<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  isSubmitting: boolean;
  /** For a form that edits a saved record, where a trash icon would suggest deleting the record. */
  isEdit?: boolean;
};

/** A header action that resets a changed form after a confirmation. Closing keeps the draft. */
export function DiscardDraftButton<Values extends FieldValues, Output>({
  form,
  isSubmitting,
  isEdit,
}: DiscardDraftButtonProps<Values, Output>): ReactElement | null {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);
  const messageKey = isEdit ? "discardChanges" : "discard";

  function discardDraft(): void {
    setIsConfirming(false);
    form.reset();
  }

  if (!isDirty || isSubmitting) return null;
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
