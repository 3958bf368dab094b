import type { Application } from "@crewgrid/api-client";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useExportFileMutation } from "../../hooks/useExportFileMutation";
import { spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { ExpandableText } from "../ui/ExpandableText";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

type SubmissionCardProps = { application: Application; title: string };

/** The CV and the cover note. Renders nothing for an admin with whom they are no longer shared. */
export function SubmissionCard({ application, title }: SubmissionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const download = useExportFileMutation("open");
  const { cvUrl, cvFileName, coverNote } = application;
  if (cvUrl === null || cvFileName === null) return null;
  return (
    <RowGroup title={title}>
      <ListRow
        icon={FileText}
        title={t("applications.openCv")}
        subtitle={cvFileName}
        numberOfLines={1}
        isDisabled={download.isPending}
        trailing={
          download.isPending && (
            <ActivityIndicator aria-label={t("states.loading")} color={colors.textSecondary} />
          )
        }
        onPress={() => download.mutate({ url: cvUrl, name: cvFileName, type: "application/pdf" })}
      />
      {coverNote !== "" && (
        <Column gap="xs" style={{ paddingVertical: spacing.md }}>
          <Text variant="caption" color="secondary">
            {t("applications.coverNote")}
          </Text>
          <ExpandableText selectable text={coverNote} />
        </Column>
      )}
    </RowGroup>
  );
}
