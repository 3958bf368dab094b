import type { Job } from "@crewgrid/api-client";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ApplicantFilter, buildExportUrl } from "../../hooks/applications/applicantFilter";
import { useExportFileMutation } from "../../hooks/useExportFileMutation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { truncateText } from "../../utils/text";
import { IconButton } from "../ui/IconButton";

/** Keeps the file name within the 255 bytes that file systems allow. */
const MAX_TITLE_LENGTH = 50;

export function ExportButton({ job, filter }: { job: Job; filter: ApplicantFilter }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const url = buildExportUrl(job.id, filter);
  const download = useExportFileMutation("share");
  const name = t("applications.applicants.exportFileName", {
    title: truncateText(job.title, MAX_TITLE_LENGTH),
  });
  return (
    <IconButton
      icon={Download}
      label={t("applications.applicants.export")}
      isLoading={download.isPending}
      isDisabled={!isOnline}
      onPress={() => download.mutate({ url, name, type: "text/csv" })}
    />
  );
}
