import type { Job } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../../hooks/useIsOnline";
import { OfflineNotice } from "../../states/OfflineNotice";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Stack";
import { SaveJobButton } from "../SaveJobButton";

/** Save, beside Apply or the status of the member's application. */
export function ApplyBar({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { application } = job;
  const isOpen = job.status === "open";
  return (
    <>
      {isOpen && !application && <OfflineNotice message={t("jobs.detail.applyOffline")} />}
      <Row gap="md">
        <SaveJobButton job={job} variant="outline" />
        {application ? (
          <Button
            fill
            variant="outline"
            label={t(
              `jobs.detail.applied.${application.withdrawnAt ? "withdrawn" : application.status}`,
            )}
            onPress={() => router.push(`/applications/${application.id}`)}
          />
        ) : (
          <Button
            fill
            label={t(isOpen ? "jobs.detail.apply" : "jobs.statuses.closed")}
            isDisabled={!isOpen || !isOnline}
            onPress={() => router.push(`/jobs/${job.id}/apply`)}
          />
        )}
      </Row>
    </>
  );
}
