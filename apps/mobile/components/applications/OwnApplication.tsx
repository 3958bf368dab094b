import type { Application } from "@crewgrid/api-client";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "../layout/ScrollContent";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { SectionHeader } from "../ui/SectionHeader";
import { Row } from "../ui/Stack";
import { JobIdentity } from "./JobIdentity";
import { StatusHistory } from "./StatusHistory";
import { SubmissionCard } from "./SubmissionCard";
import { WithdrawalSheet } from "./WithdrawalSheet";

/** An application as its applicant sees it. */
export function OwnApplication({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { job, company, jobHidden, shared } = application;
  const isWithdrawn = application.withdrawnAt !== null;
  return (
    <ScrollContent>
      {jobHidden && !isWithdrawn && (
        <Banner
          tone="warning"
          message={t(shared ? "applications.mine.jobHidden" : "applications.mine.companyHidden")}
        />
      )}
      {job.status === "closed" && <Banner message={t("applications.mine.jobClosed")} />}
      <Card onPress={jobHidden ? undefined : () => router.push(`/jobs/${job.id}`)}>
        <Row gap="sm">
          <JobIdentity job={job} company={company} style={{ flex: 1 }} />
          {!jobHidden && <Icon icon={ChevronRight} size={18} color="secondary" />}
        </Row>
      </Card>
      <Card>
        <SectionHeader title={t("applications.history")} />
        <StatusHistory application={application} />
      </Card>
      <SubmissionCard application={application} title={t("applications.mine.sent")} />
      {!isWithdrawn && (
        <Button
          variant="dangerText"
          label={t("applications.withdrawal.action")}
          onPress={() => setIsWithdrawing(true)}
        />
      )}
      <WithdrawalSheet
        application={application}
        isOpen={isWithdrawing}
        onClose={() => setIsWithdrawing(false)}
      />
    </ScrollContent>
  );
}
