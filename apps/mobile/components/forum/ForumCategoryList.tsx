import type { ForumCategory } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useForumCategoriesQuery } from "../../hooks/forum/threadQueries";
import { useAge } from "../../hooks/useAge";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { CATEGORY_STYLES, getCategoryName } from "../../utils/categories";
import { formatThreadCount } from "../../utils/forum";
import { joinDetails } from "../../utils/text";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { PagedList } from "../states/PagedList";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { NoThreadsState } from "./NoThreadsState";

function ForumCategoryRow({
  category,
  threadCount,
  latestThreadTitle,
  lastActivityAt,
}: ForumCategory): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const age = useAge(lastActivityAt);
  return (
    <ListRow
      {...CATEGORY_STYLES[category]}
      title={getCategoryName(category)}
      trailing={
        age &&
        !isNarrowWindow && (
          <Column align="flex-end" style={{ gap: 2, paddingTop: 2 }}>
            <Text variant="small" weight="semibold">
              {formatThreadCount(threadCount)}
            </Text>
            <Text variant="small" color="secondary">
              {age}
            </Text>
          </Column>
        )
      }
      onPress={() => router.push(`/forum/categories/${category}`)}
    >
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {latestThreadTitle ?? t("forum.list.emptyTitle")}
      </Text>
      {age && isNarrowWindow && (
        <Text variant="small" weight="medium">
          {joinDetails(formatThreadCount(threadCount), age)}
        </Text>
      )}
    </ListRow>
  );
}

export function ForumCategoryList({ header }: { header: ReactNode }): ReactElement {
  const categoriesQuery = useForumCategoriesQuery();
  return (
    <PagedList
      query={categoriesQuery}
      variant="rows"
      header={header}
      getKey={({ category }) => category}
      renderItem={(forumCategory) => <ForumCategoryRow {...forumCategory} />}
      skeleton={<RowsSkeleton count={8} leading="square" />}
      emptyState={<NoThreadsState />}
    />
  );
}
