import { router } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import Bookmark from "lucide-react-native/icons/bookmark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSavedJobsQuery } from "../../hooks/jobs/jobQueries";
import { EmptyState } from "../states/EmptyState";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { JobList } from "./JobList";

export function SavedJobList({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <JobList
      query={useSavedJobsQuery()}
      header={
        <RowGroup>
          <ListRow
            icon={BellRing}
            title={t("jobs.alerts.title")}
            subtitle={t("jobs.alerts.summary")}
            onPress={() => router.push("/jobs/alerts")}
          />
        </RowGroup>
      }
      emptyState={
        <EmptyState
          icon={Bookmark}
          title={t("jobs.list.savedEmptyTitle")}
          message={t("jobs.list.savedEmptyMessage")}
          action={{ label: t("jobs.browse"), onPress: onBrowse }}
        />
      }
    />
  );
}
