import type { CompanySummary, JobSummary } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { CompanyLine } from "../jobs/CompanyLine";
import { CompanyLogo } from "../media/CompanyLogo";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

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
        <CompanyLine company={company} job={job} />
      </Column>
    </Row>
  );
}
