import type { Application, ApplicationDetail } from "@crewgrid/api-client";
import type { ReactElement } from "react";

import { OfflineNotice } from "../states/OfflineNotice";
import { ChangeStatusButton } from "./ChangeStatusButton";

export function canChangeStatus({ review, withdrawnAt }: ApplicationDetail): boolean {
  return review?.isPremium === true && withdrawnAt === null;
}

/** The action under one application, for an admin for whom `canChangeStatus` is true. */
export function StatusFooter({ application }: { application: Application }): ReactElement {
  return (
    <>
      <OfflineNotice />
      <ChangeStatusButton
        jobId={application.jobId}
        applicationIds={[application.id]}
        currentStatus={application.status}
      />
    </>
  );
}
