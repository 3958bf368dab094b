import type { Job } from "@crewgrid/api-client";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useJobStatusMutation } from "../../../hooks/jobs/jobMutations";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Stack";
import { JobConfirmSheet } from "../management/JobConfirmSheet";

/** An admin's footer: Edit, beside Publish for a draft and the applicants for any other job. */
export function ManageBar({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const [isPublishing, setIsPublishing] = useState(false);
  const publication = useJobStatusMutation(job.id, "publish");
  const count = job.management?.applicantCount ?? 0;
  return (
    <Row gap="md">
      <Button
        variant="outline"
        label={t("common.edit")}
        onPress={() => router.push(`/jobs/${job.id}/edit`)}
      />
      {job.status === "draft" ? (
        <Button
          fill
          label={t("jobs.manage.publish.action")}
          onPress={() => setIsPublishing(true)}
        />
      ) : (
        <Button
          fill
          icon={Users}
          label={
            count > 0 ? t("jobs.manage.applicantCount", { count }) : t("jobs.manage.applicants")
          }
          onPress={() => router.push(`/jobs/${job.id}/applicants`)}
        />
      )}
      {isPublishing && (
        <JobConfirmSheet
          job={job}
          action="publish"
          mutation={publication}
          onClose={() => setIsPublishing(false)}
        />
      )}
    </Row>
  );
}
