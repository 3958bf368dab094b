import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ApplicantSelection } from "../../hooks/applications/useApplicantSelection";
import { spacing } from "../../theme/tokens";
import { OfflineNotice } from "../states/OfflineNotice";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ChangeStatusButton } from "./ChangeStatusButton";

type SelectionBarProps = { jobId: string; selection: ApplicantSelection };

export function SelectionBar({ jobId, selection }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { selectedIds, clearSelection } = selection;
  return (
    <>
      <OfflineNotice />
      <Row wrap>
        <IconButton
          icon={X}
          iconSize={20}
          label={t("applications.applicants.clearSelection")}
          onPress={clearSelection}
          style={styles.clearButton}
        />
        <Text aria-live="polite" variant="bodyStrong" style={styles.count}>
          {t("applications.applicants.selectedCount", { total: selectedIds.length })}
        </Text>
        <ChangeStatusButton jobId={jobId} applicationIds={selectedIds} onChanged={clearSelection} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginLeft: -spacing.md },
  count: { flexGrow: 1 },
});
