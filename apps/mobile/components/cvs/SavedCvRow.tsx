import type { Upload } from "@crewgrid/api-client";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRemoveCvMutation } from "../../hooks/cvs/savedCvQueries";
import { useExportFileMutation } from "../../hooks/useExportFileMutation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { spacing } from "../../theme/tokens";
import { formatFileSize } from "../../utils/fileSize";
import { joinDetails } from "../../utils/text";
import { formatDate } from "../../utils/time";
import { ActionSheet } from "../ui/ActionSheet";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";
import { OptionRow } from "../ui/OptionRow";
import { Column, Row } from "../ui/Stack";

type SavedCvRowProps = { cv: Upload; isSelected: boolean; onSelect: () => void };

export function SavedCvRow({ cv, isSelected, onSelect }: SavedCvRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openMutation = useExportFileMutation("open");
  const removeMutation = useRemoveCvMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = cv.fileName;

  return (
    <Row gap="xs" style={styles.row}>
      <Column fill>
        <OptionRow
          icon={FileText}
          tone={isSelected ? "primary" : "neutral"}
          label={name}
          description={joinDetails(formatDate(cv.createdAt), formatFileSize(cv.byteSize))}
          isSelected={isSelected}
          onPress={onSelect}
        />
      </Column>
      <IconButton
        icon={Ellipsis}
        color="secondary"
        label={t("passport.cv.options", { name })}
        isLoading={openMutation.isPending}
        isDisabled={!isOnline}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        actions={[
          {
            label: t("passport.cv.open"),
            icon: ExternalLink,
            onPress: () => openMutation.mutate({ url: cv.url, name, type: "application/pdf" }),
          },
          {
            label: t("common.remove"),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title={t("passport.cv.removeTitle")}
        message={t("passport.cv.removeMessage", { name })}
        confirmLabel={t("passport.cv.remove")}
        isLoading={removeMutation.isPending}
        isDisabled={!isOnline}
        onConfirm={() => removeMutation.mutate(cv.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, marginRight: -spacing.sm },
});
