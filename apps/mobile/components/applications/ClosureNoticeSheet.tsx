import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useClosureNoticeMutation } from "../../hooks/applications/applicantQueries";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";

type ClosureNoticeSheetProps = {
  jobId: string;
  undecidedCount: number;
  isOpen: boolean;
  onClose: () => void;
};

/** Offers to notify a closed job's undecided applicants. */
export function ClosureNoticeSheet({
  jobId,
  undecidedCount,
  ...sheetProps
}: ClosureNoticeSheetProps): ReactElement {
  const { t } = useTranslation();
  const notice = useClosureNoticeMutation(jobId);
  return (
    <ConfirmWriteSheet
      {...sheetProps}
      isDestructive={false}
      title={t("applications.closure.title")}
      message={t("applications.closure.message", { count: undecidedCount })}
      confirmLabel={t("applications.closure.confirm")}
      cancelLabel={t("applications.closure.skip")}
      mutation={notice}
    />
  );
}
