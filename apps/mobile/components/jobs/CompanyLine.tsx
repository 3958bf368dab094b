import type { CompanySummary, JobSummary } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatLocation } from "../../utils/countries";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { VerifiedMark } from "../ui/VerifiedMark";

const SEPARATOR_WIDTH = 12;

type CompanyLineProps = { company: CompanySummary; job: Pick<JobSummary, "location" | "country"> };

/** "Nordhav Wind · Rostock, Germany", on two lines when one is too short. */
export function CompanyLine({ company, job }: CompanyLineProps): ReactElement {
  return (
    <Row wrap style={styles.line}>
      <Row gap="xs" style={styles.shrinkable}>
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.shrinkable}>
          {company.name}
        </Text>
        {company.verified && <VerifiedMark />}
      </Row>
      <Row style={styles.shrinkable}>
        <Text
          aria-hidden
          variant="caption"
          color="secondary"
          align="center"
          style={styles.separator}
        >
          ·
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.shrinkable}>
          {formatLocation(job.location, job.country)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SEPARATOR_WIDTH, marginTop: 2, overflow: "hidden" },
  shrinkable: { flexShrink: 1 },
  // It sits in the gap before the location, and so is clipped when the location starts a line.
  separator: { width: SEPARATOR_WIDTH, marginStart: -SEPARATOR_WIDTH },
});
