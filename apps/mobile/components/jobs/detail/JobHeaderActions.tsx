import type { Job } from "@crewgrid/api-client";
import { router } from "expo-router";
import Building from "lucide-react-native/icons/building";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGoBack } from "../../../hooks/useGoBack";
import { useShareLink } from "../../../hooks/useShareLink";
import { ReportSheet } from "../../moderation/ReportSheet";
import { ActionSheet } from "../../ui/ActionSheet";
import { IconButton } from "../../ui/IconButton";
import { ManageJobMenu } from "../management/ManageJobMenu";

/** Share, and a menu with an admin's actions or a member's. */
export function JobHeaderActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/jobs");
  const shareLink = useShareLink();
  const [openSheet, setOpenSheet] = useState<"menu" | "report">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const menuProps = { isOpen: openSheet === "menu", onClose: closeSheet };
  return (
    <>
      {job.status === "open" && (
        <IconButton
          icon={Share}
          label={t("jobs.detail.share")}
          onPress={() => shareLink(`/jobs/${job.id}`)}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t("jobs.detail.menu")}
        onPress={() => setOpenSheet("menu")}
      />
      {job.management ? (
        <ManageJobMenu {...menuProps} job={job} onDeleted={goBack} />
      ) : (
        <ActionSheet
          {...menuProps}
          title={t("jobs.detail.menu")}
          actions={[
            {
              label: t("jobs.detail.viewCompany"),
              icon: Building,
              onPress: () => router.push(`/companies/${job.companyId}`),
            },
            { label: t("reports.titles.job"), icon: Flag, onPress: () => setOpenSheet("report") },
          ]}
        />
      )}
      <ReportSheet
        isOpen={openSheet === "report"}
        onClose={closeSheet}
        targetType="job"
        targetId={job.id}
      />
    </>
  );
}
