import { zReportStatus } from "@crewgrid/api-client";
import { router, useLocalSearchParams } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { CaseCard } from "../../../components/moderation/CaseCard";
import { ModerationEmptyState } from "../../../components/moderation/ModerationEmptyState";
import { CardsSkeleton } from "../../../components/skeletons/CardsSkeleton";
import { PagedList } from "../../../components/states/PagedList";
import { TopTabs } from "../../../components/ui/TopTabs";
import { useReportCasesQuery } from "../../../hooks/moderation/caseQueries";

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const status = zReportStatus.catch("open").parse(useLocalSearchParams().status);
  const query = useReportCasesQuery(status);
  return (
    <DetailScreen
      title={t("moderation.reports.title")}
      tabs={
        <TopTabs
          tabs={zReportStatus.options.map((value) => ({
            value,
            label: t(`moderation.reports.statuses.${value}.tab`),
          }))}
          value={status}
          onChange={(value) => router.setParams({ status: value })}
        />
      }
    >
      <PagedList
        key={status}
        query={query}
        getKey={(reportCase) => reportCase.id}
        renderItem={(reportCase) => <CaseCard key={reportCase.id} reportCase={reportCase} />}
        skeleton={<CardsSkeleton leading="square" />}
        emptyState={
          <ModerationEmptyState
            icon={ShieldCheck}
            tone="success"
            title={t(`moderation.reports.statuses.${status}.emptyTitle`)}
            message={t(`moderation.reports.statuses.${status}.emptyMessage`)}
          />
        }
      />
    </DetailScreen>
  );
}
