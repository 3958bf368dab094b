import type { Job } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAge } from "../../../hooks/useAge";
import { spacing } from "../../../theme/tokens";
import { formatLocation } from "../../../utils/countries";
import { joinDetails } from "../../../utils/text";
import { CompanyLogo } from "../../media/CompanyLogo";
import { Badge } from "../../ui/Badge";
import { Column, Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { VerifiedMark } from "../../ui/VerifiedMark";

/** The company, which opens its page, above the job's title. */
export function JobHeading({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { company, publishedAt } = job;
  const age = useAge(publishedAt);
  return (
    <>
      <Row wrap gap="sm">
        <Touchable onPress={() => router.push(`/companies/${company.id}`)} style={styles.company}>
          <CompanyLogo company={company} />
          <Column fill>
            <Row gap="xs">
              <Text variant="bodyStrong" numberOfLines={2} style={styles.companyName}>
                {company.name}
              </Text>
              {company.verified && <VerifiedMark />}
            </Row>
            <Text variant="caption" color="secondary">
              {joinDetails(formatLocation(job.location, job.country), age)}
            </Text>
          </Column>
        </Touchable>
        {job.sponsoredUntil && <Badge tone="warning" label={t("jobs.sponsored")} />}
      </Row>
      <Text selectable role="heading" aria-level={2} variant="title">
        {job.title}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // Below flexBasis, the Sponsored badge wraps to the next line.
  company: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  companyName: { flexShrink: 1 },
});
