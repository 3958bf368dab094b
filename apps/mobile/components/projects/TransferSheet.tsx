import type { MemberSummary } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTransferProjectMutation } from "../../hooks/projects/projectMutations";
import { useGoBack } from "../../hooks/useGoBack";
import { showSuccessToast } from "../../utils/toast";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";

type TransferSheetProps = { projectId: string; newOwner: MemberSummary; onClose: () => void };

/** Confirms the new owner, then returns to the project. */
export function TransferSheet({
  projectId,
  newOwner: { userId, name },
  onClose,
}: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(`/projects/${projectId}`);
  const transferMutation = useTransferProjectMutation(projectId, userId);
  return (
    <ConfirmWriteSheet
      isOpen
      isDestructive={false}
      onClose={onClose}
      title={t("projects.transfer.title", { name })}
      message={t("projects.transfer.message")}
      confirmLabel={t("projects.transfer.confirm")}
      mutation={transferMutation}
      onSuccess={() => {
        showSuccessToast(t("projects.transfer.done", { name }));
        goBack();
      }}
    />
  );
}
