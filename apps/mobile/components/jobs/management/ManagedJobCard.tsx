import type { Job } from "@crewgrid/api-client";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAge } from "../../../hooks/useAge";
import { spacing } from "../../../theme/tokens";
import { formatLocation } from "../../../utils/countries";
import { formatPartialDate } from "../../../utils/partialDate";
import { joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";
import { Badge } from "../../ui/Badge";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Column, Row } from "../../ui/Stack";

function StatusTags({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { hidden, sponsoredUntil } = job;
  const closingDate = job.status === "open" ? job.closingDate : null;
  if (!hidden && !sponsoredUntil && !closingDate) return null;
  return (
    <Row wrap style={styles.tags}>
      {hidden && <Badge tone="error" label={t("states.hidden.title")} />}
      {sponsoredUntil && (
        <Badge
          tone="warning"
          label={t("jobs.manage.sponsoredUntil", { date: formatDate(sponsoredUntil) })}
        />
      )}
      {closingDate && (
        <Badge label={t("jobs.manage.closesOn", { date: formatPartialDate(closingDate) })} />
      )}
    </Row>
  );
}

type ManagedJobCardProps = { job: Job; onOpenMenu: () => void };

export function ManagedJobCard({ job, onOpenMenu }: ManagedJobCardProps): ReactElement {
  const { t } = useTranslation();
  const { applicantCount = 0, newApplicantCount = 0 } = job.management ?? {};
  const age = useAge(job.publishedAt ?? job.createdAt);
  return (
    <RowGroup>
      <Column>
        <ListRow
          title={job.title}
          subtitle={joinDetails(
            formatLocation(job.location, job.country),
            t(`jobs.types.${job.type}`),
            age,
          )}
          numberOfLines={2}
          onPress={() => router.push(`/jobs/${job.id}`)}
          action={
            <IconButton
              icon={Ellipsis}
              color="secondary"
              label={t("jobs.manage.menu", { title: job.title })}
              onPress={onOpenMenu}
              style={styles.menuButton}
            />
          }
        />
        <StatusTags job={job} />
      </Column>
      {job.status !== "draft" && (
        <ListRow
          hasChevron
          leading={
            <Icon icon={Users} size={18} color={applicantCount > 0 ? "primary" : "secondary"} />
          }
          title={t("jobs.manage.applicantCount", { count: applicantCount })}
          titleColor={applicantCount > 0 ? "primary" : "secondary"}
          trailing={
            newApplicantCount > 0 && (
              <Badge
                tone="primary"
                label={t("jobs.manage.newCount", { count: newApplicantCount })}
              />
            )
          }
          onPress={() => router.push(`/jobs/${job.id}/applicants`)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 6, marginTop: -spacing.xs, marginBottom: spacing.md },
  menuButton: { alignSelf: "flex-start", marginTop: spacing.xs, marginRight: -spacing.md },
});
