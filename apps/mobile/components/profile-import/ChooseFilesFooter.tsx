import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePickImportFilesMutation } from "../../hooks/profile-import/usePickImportFilesMutation";
import { MAX_ARCHIVE_MEGABYTES, MAX_TEXT_FILE_MEGABYTES } from "../../profile-import/limits";
import type { SourceItem } from "../../profile-import/sourceContent";
import { Button } from "../ui/Button";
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
