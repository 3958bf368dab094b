import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DecisionCard } from "../../../components/companies/DecisionCard";
import { VerificationDetails } from "../../../components/companies/VerificationDetails";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ModerationEmptyState } from "../../../components/moderation/ModerationEmptyState";
import { CardsSkeleton } from "../../../components/skeletons/CardsSkeleton";
import { PagedList } from "../../../components/states/PagedList";
import { useVerificationRequestsQuery } from "../../../hooks/companies/decisionQueries";

export default function VerificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useVerificationRequestsQuery();
  return (
    <DetailScreen title={t("companies.decisions.verification.queueTitle")}>
      <PagedList
        query={query}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <DecisionCard key={request.id} kind="verification" request={request}>
            <VerificationDetails request={request} />
          </DecisionCard>
        )}
        skeleton={<CardsSkeleton leading="square" />}
        emptyState={
          <ModerationEmptyState
            icon={BadgeCheck}
            tone="success"
            title={t("companies.decisions.verification.emptyTitle")}
            message={t("companies.decisions.verification.emptyMessage")}
          />
        }
      />
    </DetailScreen>
  );
}
