import type { ApplicationDetail } from "@crewgrid/api-client";
import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { CertificationRow } from "../certifications/CertificationRow";
import { MatchCard } from "../jobs/MatchCard";
import { ScrollContent } from "../layout/ScrollContent";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { Skeleton } from "../skeletons/Skeleton";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { ApplicantCard } from "./ApplicantCard";
import { NotesCard } from "./NotesCard";
import { StatusHistory } from "./StatusHistory";
import { SubmissionCard } from "./SubmissionCard";

/** An application as an admin of its company sees it. */
export function ReceivedApplication({
  application,
}: {
  application: ApplicationDetail;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { job, company, review } = application;
  const details = review?.details ?? null;
  return (
    <ScrollContent>
      <ApplicantCard application={application} details={details} />
      {!application.shared && (
        <Banner
          message={t(
            application.withdrawnAt
              ? "applications.review.withdrawn"
              : "applications.review.companyHidden",
          )}
        />
      )}
      <SubmissionCard
        application={application}
        title={t("applications.review.submission", { title: job.title })}
      />
      {!review && isOnline && (
        <Skeleton>
          <RowsSkeleton count={3} />
        </Skeleton>
      )}
      {details && details.certificationMatch.requirements.length > 0 && (
        <MatchCard match={details.certificationMatch} subject="applicant" />
      )}
      {review?.isPremium === true && (
        <NotesCard applicationId={application.id} notes={review.notes} />
      )}
      {details && details.certifications.length > 0 && (
        <RowGroup title={t("applications.review.certificates")}>
          {details.certifications.map((certification) => (
            <CertificationRow key={certification.id} certification={certification} />
          ))}
        </RowGroup>
      )}
      <Card>
        <SectionHeader title={t("applications.history")} />
        <StatusHistory application={application} />
      </Card>
      {review?.isPremium === false && (
        <Banner
          tone="primary"
          icon={Crown}
          message={t("applications.review.premiumPrompt")}
          action={{
            label: t("plans.seePremium"),
            onPress: () => router.push(`/companies/${company.id}/plan`),
          }}
        />
      )}
    </ScrollContent>
  );
}
