import type { CompanySummary, JobSummary } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { formatLocation } from "../../utils/countries";
import { CompanyLogo } from "../media/CompanyLogo";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { VerifiedMark } from "../ui/VerifiedMark";

type JobIdentityProps = {
  job: Pick<JobSummary, "title" | "location" | "country">;
  company: CompanySummary;
  style?: StyleProp<ViewStyle>;
};

/** The job that an application is for, and whether its company is verified. */
export function JobIdentity({ job, company, style }: JobIdentityProps): ReactElement {
  return (
    <Row gap="md" align="flex-start" style={style}>
      <CompanyLogo company={company} />
      <Column fill>
        <Text variant="heading">{job.title}</Text>
        <Row gap="xs">
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.companyName}>
            {company.name}
          </Text>
          {company.verified && <VerifiedMark size={14} />}
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.location}>
            {`· ${formatLocation(job.location, job.country)}`}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ companyName: { flexShrink: 1 }, location: { flex: 1 } });
