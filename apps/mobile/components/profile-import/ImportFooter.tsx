import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useImportProfileMutation } from "../../hooks/profile-import/useImportProfileMutation";
import { usePickImportFilesMutation } from "../../hooks/profile-import/usePickImportFilesMutation";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { PreviewEntry } from "../../profile-import/buildImportPreview";
import { MAX_ARCHIVE_MEGABYTES, MAX_TEXT_FILE_MEGABYTES } from "../../profile-import/limits";
import type { SourceItem } from "../../profile-import/sourceContent";
import { showSuccessToast } from "../../utils/toast";
import { OfflineNotice } from "../states/OfflineNotice";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type ChooseFilesFooterProps = { onFilesRead: (items: SourceItem[]) => void };

export function ChooseFilesFooter({ onFilesRead }: ChooseFilesFooterProps): ReactElement {
  const { t } = useTranslation();
  const pickMutation = usePickImportFilesMutation(onFilesRead);
  return (
    <>
      <Text variant="small" color="secondary" align="center">
        {t("profileImport.start.limits", {
          archiveLimit: MAX_ARCHIVE_MEGABYTES,
          fileLimit: MAX_TEXT_FILE_MEGABYTES,
        })}
      </Text>
      <Button
        icon={FolderOpen}
        label={t("profileImport.start.choose")}
        isLoading={pickMutation.isPending}
        onPress={pickMutation.mutate}
      />
    </>
  );
}

type SaveImportFooterProps = ChooseFilesFooterProps & { selectedEntries: PreviewEntry[] };

export function SaveImportFooter({
  selectedEntries,
  onFilesRead,
}: SaveImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const goBack = useGoBack("/profile");
  const pickMutation = usePickImportFilesMutation(onFilesRead);
  const importMutation = useImportProfileMutation();

  function finishImport(addedCount: number): void {
    showSuccessToast(t("profileImport.imported", { count: addedCount }));
    goBack();
  }

  return (
    <>
      <OfflineNotice />
      <Row gap="md">
        <IconButton
          variant="outline"
          icon={FolderOpen}
          iconSize={20}
          label={t("profileImport.preview.chooseAgain")}
          isLoading={pickMutation.isPending}
          isDisabled={importMutation.isPending}
          onPress={pickMutation.mutate}
        />
        <Button
          fill
          label={t("profileImport.preview.submit", { count: selectedEntries.length })}
          isLoading={importMutation.isPending}
          isDisabled={selectedEntries.length === 0 || !isOnline}
          onPress={() => importMutation.mutate(selectedEntries, { onSuccess: finishImport })}
        />
      </Row>
    </>
  );
}
