import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Newspaper from "lucide-react-native/icons/newspaper";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useNewsQuery, useNewsSourcesQuery } from "../../hooks/news/newsQueries";
import { useScreenQuery, useScreenRefresh } from "../layout/screenQueries";
import { ChoiceChips } from "../ui/ChoiceChips";
import { CardsSkeleton } from "../skeletons/CardsSkeleton";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { NewsCard } from "./NewsCard";

const ALL_SOURCES = "";

/** Home's Industry news tab. */
export function NewsList(): ReactElement {
  const { t } = useTranslation();
  const [source, setSource] = useState(ALL_SOURCES);
  const newsQuery = useNewsQuery(source || undefined);
  const sourcesQuery = useNewsSourcesQuery();
  useScreenQuery(sourcesQuery);
  const { isRefreshing, refreshScreen } = useScreenRefresh();
  const sources = sourcesQuery.data ?? [];
  // After a failure, a cached empty list counts as no cache.
  const isUnavailable = newsQuery.isError && !newsQuery.data?.length;

  return (
    <PagedList
      query={isUnavailable ? { ...newsQuery, data: undefined } : newsQuery}
      header={
        (sources.length > 1 || source !== ALL_SOURCES) && (
          <ChoiceChips
            values={[ALL_SOURCES, ...sources]}
            value={source}
            getLabel={(name) => name || t("news.allSources")}
            onChange={setSource}
          />
        )
      }
      getKey={(item) => item.id}
      renderItem={(item) => <NewsCard item={item} />}
      skeleton={<CardsSkeleton count={4} leading="square" />}
      emptyState={
        <EmptyState
          icon={Newspaper}
          title={t("news.emptyTitle")}
          message={t("news.emptyMessage")}
          action={{ label: t("common.refresh"), isLoading: isRefreshing, onPress: refreshScreen }}
        />
      }
      errorState={
        <EmptyState
          icon={CloudAlert}
          tone="error"
          title={t("states.error.title")}
          message={t("news.unavailable")}
          action={{ label: t("common.retry"), isLoading: isRefreshing, onPress: refreshScreen }}
        />
      }
    />
  );
}
