import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DecisionCard } from "../../../components/companies/DecisionCard";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { MemberRow } from "../../../components/members/MemberRow";
import { CardsSkeleton } from "../../../components/skeletons/CardsSkeleton";
import { EmptyState } from "../../../components/states/EmptyState";
import { PagedList } from "../../../components/states/PagedList";
import { LabelledValue } from "../../../components/ui/LabelledValue";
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
            <LabelledValue label={t("companies.website")} value={request.website} />
            <LabelledValue
              label={t("companies.decisions.verification.number")}
              value={request.registrationNumber}
            />
            {request.requester && (
              <MemberRow
                member={request.requester}
                avatarSize={32}
                subtitle={t("companies.decisions.verification.requester")}
              />
            )}
          </DecisionCard>
        )}
        skeleton={<CardsSkeleton leading="square" />}
        emptyState={
          <EmptyState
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
