import type { Job } from "@crewgrid/api-client";
import Award from "lucide-react-native/icons/award";
import Lock from "lucide-react-native/icons/lock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatRequirementName } from "../../../utils/jobs/requirementText";
import { ScrollContent } from "../../layout/ScrollContent";
import { HiddenBanner } from "../../states/HiddenBanner";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { MatchCard } from "../MatchCard";
import { JobDescription } from "./JobDescription";
import { JobHeading } from "./JobHeading";
import { listJobTerms } from "./jobTerms";
import { TermGrid } from "./TermGrid";

/** More would push the certificate match off the first screen. */
const HEADING_TERM_COUNT = 4;

/** An admin cannot apply, so they see the requirements without their own match. */
function RequirementList({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { requirements } = job.certificationMatch;
  if (requirements.length === 0) return null;
  return (
    <RowGroup title={t("jobs.match.requiredTitle")}>
      {requirements.map((requirement, index) => (
        <ListRow
          key={index}
          icon={Award}
          tone="neutral"
          title={formatRequirementName(requirement)}
        />
      ))}
    </RowGroup>
  );
}

type JobDetailsProps = { job: Job; isRefreshing: boolean };

export function JobDetails({ job, isRefreshing }: JobDetailsProps): ReactElement {
  const { t } = useTranslation();
  const terms = listJobTerms(job);
  return (
    <ScrollContent>
      {job.hidden && <HiddenBanner />}
      {job.status !== "open" && (
        <Banner
          icon={Lock}
          title={t(`jobs.detail.${job.status}Title`)}
          message={t(`jobs.detail.${job.status}Message`)}
        />
      )}
      <Card>
        <JobHeading job={job} />
        <TermGrid terms={terms.slice(0, HEADING_TERM_COUNT)} />
      </Card>
      {!job.company.verified && !job.management && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          title={t("jobs.detail.unverifiedTitle")}
          message={t("jobs.detail.unverifiedMessage")}
        />
      )}
      {job.management ? (
        <RequirementList job={job} />
      ) : (
        <MatchCard match={job.certificationMatch} subject="self" isRefreshing={isRefreshing} />
      )}
      <Card>
        <SectionHeader title={t("jobs.detail.about")} />
        {job.description === "" ? (
          <Text color="secondary">{t("jobs.detail.noDescription")}</Text>
        ) : (
          <JobDescription text={job.description} />
        )}
      </Card>
      {terms.length > HEADING_TERM_COUNT && (
        <Card>
          <SectionHeader title={t("jobs.detail.moreDetails")} />
          <TermGrid terms={terms.slice(HEADING_TERM_COUNT)} />
        </Card>
      )}
    </ScrollContent>
  );
}
