import type { CompanyOverview } from "@crewgrid/api-client";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useShareLink } from "../../hooks/useShareLink";
import { ReportSheet } from "../moderation/ReportSheet";
import { ActionMenu } from "../ui/ActionMenu";
import { IconButton } from "../ui/IconButton";

/** The header actions of a company's page. */
export function CompanyMenu({ company }: { company: CompanyOverview }): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        label={t("common.share")}
        onPress={() => shareLink(`/companies/${company.id}`)}
      />
      <ActionMenu
        actions={[
          {
            label: t("companies.findPeople"),
            icon: Users,
            onPress: () => router.push({ pathname: "/people", params: { employer: company.name } }),
          },
          company.isAdmin
            ? {
                label: t("companies.console.edit"),
                icon: Pencil,
                onPress: () => router.push(`/companies/${company.id}/edit`),
              }
            : {
                label: t("reports.titles.company"),
                icon: Flag,
                onPress: () => setIsReporting(true),
              },
        ]}
      />
      <ReportSheet
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        targetType="company"
        targetId={company.id}
      />
    </>
  );
}
