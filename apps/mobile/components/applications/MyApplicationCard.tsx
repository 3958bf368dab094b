import type { Application } from "@crewgrid/api-client";
import { router } from "expo-router";
import Briefcase from "lucide-react-native/icons/briefcase";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { spacing } from "../../theme/tokens";
import { ActionMenu } from "../ui/ActionMenu";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { Row } from "../ui/Stack";
import { JobIdentity } from "./JobIdentity";
import { StatusHistory } from "./StatusHistory";
import { WithdrawalSheet } from "./WithdrawalSheet";

export function MyApplicationCard({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { job, company, jobHidden } = application;
  return (
    <>
      <Card
        onPress={() => router.push(`/applications/${application.id}`)}
        action={
          <ActionMenu
            title={t("applications.mine.options")}
            color="secondary"
            actions={[
              {
                label: t("applications.viewJob"),
                icon: Briefcase,
                isDisabled: jobHidden,
                onPress: () => router.push(`/jobs/${job.id}`),
              },
              application.withdrawnAt === null && {
                label: t("applications.withdrawal.action"),
                icon: Undo2,
                isDestructive: true,
                onPress: () => setIsWithdrawing(true),
              },
            ]}
          />
        }
      >
        <JobIdentity job={job} company={company} style={{ paddingRight: spacing.xl }} />
        {(jobHidden || job.status === "closed") && (
          <Row>
            <Badge label={t(jobHidden ? "applications.jobHidden" : "applications.jobClosed")} />
          </Row>
        )}
        <Divider />
        <StatusHistory application={application} />
      </Card>
      <WithdrawalSheet
        application={application}
        isOpen={isWithdrawing}
        onClose={() => setIsWithdrawing(false)}
      />
    </>
  );
}
