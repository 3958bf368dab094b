import type { Application } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWithdrawalMutation } from "../../hooks/applications/applicationQueries";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";

type WithdrawalSheetProps = { application: Application; isOpen: boolean; onClose: () => void };

export function WithdrawalSheet({
  application,
  ...sheetProps
}: WithdrawalSheetProps): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useWithdrawalMutation(application.id);
  return (
    <ConfirmWriteSheet
      {...sheetProps}
      title={t("applications.withdrawal.title")}
      message={t("applications.withdrawal.message", { name: application.company.name })}
      confirmLabel={t("applications.withdrawal.confirm")}
      mutation={withdrawal}
    />
  );
}
