import type { Job } from "@crewgrid/api-client";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { formatPayRate } from "../../utils/jobs/pay";
import { CompanyLogo } from "../media/CompanyLogo";
import { HiddenBanner } from "../states/HiddenBanner";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { CompanyLine } from "./CompanyLine";
import { MatchBadge } from "./MatchBadge";
import { SaveJobButton } from "./SaveJobButton";

function JobTags({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { application, rotation } = job;
  return (
    <Row wrap style={styles.tags}>
      {job.sponsoredUntil && <Badge tone="warning" label={t("jobs.sponsored")} />}
      {job.status !== "open" && <Badge tone="error" label={t(`jobs.statuses.${job.status}`)} />}
      {application && (
        <Badge
          tone="primary"
          label={t(application.withdrawnAt ? "jobs.withdrawn" : "jobs.applied")}
        />
      )}
      {job.workSite && <Badge label={t(`jobs.workSites.${job.workSite}`)} />}
      {job.remote && <Badge label={t("jobs.remote")} />}
      {rotation && <Badge label={`${rotation.daysOn}/${rotation.daysOff}`} />}
      <Badge label={t(`jobs.types.${job.type}`)} />
    </Row>
  );
}

export const JobCard = memo(function JobCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { company, certificationMatch: match } = job;
  // The key stops a recycled list cell from passing a pending write on to its next job.
  const saveButton = <SaveJobButton key={job.id} job={job} />;
  return (
    <Card onPress={() => router.push(`/jobs/${job.id}`)} action={saveButton} style={styles.card}>
      <Row gap="md" align="flex-start">
        <CompanyLogo company={company} />
        <Column fill>
          <Text variant="heading" numberOfLines={3} style={styles.title}>
            {job.title}
          </Text>
          <CompanyLine company={company} job={job} />
        </Column>
      </Row>
      <JobTags job={job} />
      <Row wrap gap="sm" justify="space-between">
        {job.pay ? (
          <Text variant="bodyStrong">{formatPayRate(job.pay)}</Text>
        ) : (
          <Text color="secondary">{t("jobs.payNotStated")}</Text>
        )}
        <MatchBadge heldCount={match.heldCount} requiredCount={match.requirements.length} />
      </Row>
      {job.hidden && <HiddenBanner />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  // Keeps the title clear of the save button.
  title: { paddingRight: spacing.xl },
  tags: { gap: 6 },
});
