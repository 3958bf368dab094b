import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMyApplicationsQuery } from "../../hooks/applications/applicationQueries";
import { CardsSkeleton } from "../skeletons/CardsSkeleton";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { MyApplicationCard } from "./MyApplicationCard";

export function MyApplicationList({ onFindJobs }: { onFindJobs: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useMyApplicationsQuery();
  return (
    <PagedList
      query={query}
      getKey={(application) => application.id}
      renderItem={(application) => (
        <MyApplicationCard key={application.id} application={application} />
      )}
      skeleton={<CardsSkeleton leading="square" />}
      emptyState={
        <EmptyState
          icon={Send}
          title={t("applications.mine.emptyTitle")}
          message={t("applications.mine.emptyMessage")}
          action={{ label: t("applications.mine.findJobs"), onPress: onFindJobs }}
        />
      }
    />
  );
}
