import type { Job } from "@crewgrid/api-client";
import Bookmark from "lucide-react-native/icons/bookmark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSaveJobMutation } from "../../hooks/jobs/jobQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { IconButton } from "../ui/IconButton";

type SaveJobButtonProps = { job: Job; variant?: "plain" | "outline" };

export function SaveJobButton({ job, variant = "plain" }: SaveJobButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: setSaved } = useSaveJobMutation(job);
  return (
    <IconButton
      icon={Bookmark}
      iconSize={20}
      variant={variant}
      color={job.saved || variant === "outline" ? "primary" : "secondary"}
      label={t(job.saved ? "jobs.unsave" : "jobs.save", { title: job.title })}
      isFilled={job.saved}
      isDisabled={!isOnline}
      onPress={() => setSaved(!job.saved)}
    />
  );
}
