import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JobSearchResults } from "../../../../components/jobs/JobSearchResults";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { NotFoundState } from "../../../../components/states/NotFoundState";
import { QueryView } from "../../../../components/states/QueryView";
import { Badge } from "../../../../components/ui/Badge";
import { Row } from "../../../../components/ui/Stack";
import { useSavedSearchesQuery } from "../../../../hooks/jobs/savedSearchQueries";
import { listFilterLabels } from "../../../../utils/jobs/filters";

/** The open jobs that match one saved search. */
export default function SavedSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const searchesQuery = useSavedSearchesQuery();
  return (
    <DetailScreen title={t("jobs.alerts.matchesTitle")}>
      <QueryView query={searchesQuery}>
        {({ items }) => {
          const filter = items.find((search) => search.id === id)?.filter;
          if (!filter) return <NotFoundState />;
          const header = (
            <Row wrap gap="sm">
              {listFilterLabels(filter).map((label, index) => (
                <Badge key={index} tone="primary" label={label} />
              ))}
            </Row>
          );
          return <JobSearchResults {...filter} header={header} />;
        }}
      </QueryView>
    </DetailScreen>
  );
}
