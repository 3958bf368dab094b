import { router } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SavedSearchRow } from "../../../../components/jobs/SavedSearchRow";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { PushPrompt } from "../../../../components/notifications/PushPrompt";
import { RowsSkeleton } from "../../../../components/skeletons/RowsSkeleton";
import { EmptyState } from "../../../../components/states/EmptyState";
import { PagedList } from "../../../../components/states/PagedList";
import { Banner } from "../../../../components/ui/Banner";
import { useSavedSearchesQuery } from "../../../../hooks/jobs/savedSearchQueries";

export default function JobAlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const searchesQuery = useSavedSearchesQuery();
  return (
    <DetailScreen title={t("jobs.alerts.title")}>
      <PagedList
        query={searchesQuery}
        variant="rows"
        header={
          Boolean(searchesQuery.data?.items.length) && (
            <>
              <PushPrompt message={t("jobs.alerts.pushPrompt")} />
              <Banner
                tone="primary"
                icon={BellRing}
                message={t("jobs.alerts.explanation")}
                action={{
                  label: t("common.navigation.settings"),
                  onPress: () => router.push("/settings/notifications"),
                }}
              />
            </>
          )
        }
        getKey={(search) => search.id}
        renderItem={(search) => <SavedSearchRow key={search.id} search={search} />}
        skeleton={<RowsSkeleton count={3} leading="square" />}
        emptyState={
          <EmptyState
            icon={BellRing}
            title={t("jobs.alerts.emptyTitle")}
            message={t("jobs.alerts.emptyMessage")}
            action={{ label: t("jobs.browse"), onPress: () => router.dismissTo("/jobs?tab=open") }}
          />
        }
      />
    </DetailScreen>
  );
}
