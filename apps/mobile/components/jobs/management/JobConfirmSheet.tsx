import type { Job } from "@crewgrid/api-client";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StatusChange } from "../../../hooks/jobs/jobMutations";
import { ConfirmWriteSheet } from "../../forms/ConfirmWriteSheet";

export type JobSheetProps = { job: Job; onClose: () => void };

export type ConfirmedAction = StatusChange | "duplicate" | "delete";

export function isDestructiveAction(action: string): boolean {
  return action === "close" || action === "delete";
}

type JobConfirmSheetProps = JobSheetProps & {
  action: ConfirmedAction;
  mutation: UseMutationResult<unknown, Error, void>;
};

export function JobConfirmSheet({
  job,
  action,
  ...sheetProps
}: JobConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmWriteSheet
      {...sheetProps}
      isOpen
      title={t(`jobs.manage.${action}.title`)}
      message={t(`jobs.manage.${action}.message`, { title: job.title })}
      confirmLabel={t(`jobs.manage.${action}.confirm`)}
      isDestructive={isDestructiveAction(action)}
    />
  );
}
