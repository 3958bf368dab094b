import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useImportProfileMutation } from "../../hooks/profile-import/useImportProfileMutation";
import { useGoBack } from "../../hooks/useGoBack";
import type { PreviewEntry } from "../../profile-import/buildImportPreview";
import { showSuccessToast } from "../../utils/toast";
import { SubmitButton } from "../forms/SubmitButton";

type ImportButtonProps = { entries: PreviewEntry[]; onImported: () => void };

/** Saves `entries` to the profile, then closes the screen. */
export function ImportButton({ entries, onImported }: ImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/profile");
  const { mutate, isPending } = useImportProfileMutation((addedCount) => {
    showSuccessToast(t("profileImport.imported", { count: addedCount }));
    goBack();
    onImported();
  });

  return (
    <SubmitButton
      label={t("profileImport.preview.submit", { count: entries.length })}
      isLoading={isPending}
      isDisabled={entries.length === 0}
      onPress={() => mutate(entries)}
    />
  );
}
