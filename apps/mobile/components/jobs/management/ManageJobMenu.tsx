import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useDeleteJobMutation,
  useDuplicateJobMutation,
  useJobStatusMutation,
} from "../../../hooks/jobs/jobMutations";
import { ClosureNoticeSheet } from "../../applications/ClosureNoticeSheet";
import { ActionSheet, type MenuAction } from "../../ui/ActionSheet";
import {
  type ConfirmedAction,
  isDestructiveAction,
  JobConfirmSheet,
  type JobSheetProps,
} from "./JobConfirmSheet";
import { SponsorSheet } from "./SponsorSheet";

type JobAction = ConfirmedAction | "sponsor";

const ACTION_ICONS = {
  publish: Send,
  sponsor: Megaphone,
  reopen: LockOpen,
  duplicate: Copy,
  close: Lock,
  delete: Trash,
};

const ACTIONS_BY_STATUS = {
  draft: ["publish", "duplicate", "delete"],
  open: ["sponsor", "duplicate", "close"],
  closed: ["reopen", "duplicate"],
} as const;

type ManageJobMenuProps = JobSheetProps & { isOpen: boolean; onDeleted?: () => void };

/** An admin's actions on a job, with their sheets. It must stay mounted after `onClose`. */
export function ManageJobMenu({
  job,
  isOpen,
  onClose,
  onDeleted,
}: ManageJobMenuProps): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<JobAction>();
  const sheetProps = { job, onClose: () => setAction(undefined) };
  const mutations = {
    publish: useJobStatusMutation(job.id, "publish"),
    close: useJobStatusMutation(job.id, "close"),
    reopen: useJobStatusMutation(job.id, "reopen"),
    duplicate: useDuplicateJobMutation(job.id),
    delete: useDeleteJobMutation(job.id, onDeleted),
  };
  const undecidedCount = mutations.close.data?.data.management?.undecidedApplicantCount ?? 0;

  // iOS dismisses whatever a closing sheet presents, so the editor opens after it has unmounted.
  const copyId = mutations.duplicate.data?.data.id;
  useEffect(() => {
    if (copyId) router.push(`/jobs/${copyId}/edit`);
  }, [copyId]);

  function toMenuAction(name: JobAction): MenuAction {
    const sponsorLabel = t(job.sponsoredUntil ? "jobs.sponsor.change" : "jobs.sponsor.action");
    return {
      label: name === "sponsor" ? sponsorLabel : t(`jobs.manage.${name}.action`),
      icon: ACTION_ICONS[name],
      isDestructive: isDestructiveAction(name),
      onPress: () => setAction(name),
    };
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={job.title}
        actions={[
          {
            label: t("jobs.manage.edit"),
            icon: Pencil,
            onPress: () => router.push(`/jobs/${job.id}/edit`),
          },
          ...ACTIONS_BY_STATUS[job.status].map(toMenuAction),
        ]}
      />
      {action === "sponsor" && <SponsorSheet {...sheetProps} />}
      {action && action !== "sponsor" && (
        <JobConfirmSheet {...sheetProps} action={action} mutation={mutations[action]} />
      )}
      <ClosureNoticeSheet
        isOpen={undecidedCount > 0}
        onClose={mutations.close.reset}
        jobId={job.id}
        undecidedCount={undecidedCount}
      />
    </>
  );
}
