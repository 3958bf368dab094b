import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Platform, StyleSheet } from "react-native";

import { getAvailableData } from "../../api/errors";
import { spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { useScreenQuery } from "../layout/screenQueries";
import { useRefreshControl } from "../layout/useRefreshControl";
import { CardsSkeleton } from "../skeletons/CardsSkeleton";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { Column } from "../ui/Stack";
import { ListCell, type ListVariant } from "./ListCell";
import { QueryFallback, type QueryState } from "./QueryFallback";
import { RetryBanner } from "./RetryBanner";

/** Keeps the last item clear of a floating button and the home indicator. */
const BOTTOM_PADDING = 88;

/** A result of `usePagedQuery`, or of a plain `useQuery` for a list that has one page. */
type ListQuery<Item> = QueryState<{ items: Item[] } | Item[]> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
};

type PagedListProps<Item> = {
  query: ListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  emptyState: ReactElement;
  /** `cards` spaces items that draw their own card; `rows` draws one card around all items. */
  variant?: ListVariant;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Replaces the standard error, not-found and no-permission states. */
  errorState?: ReactElement;
  /** Shrinks the error and offline states, for a list under a tall header. */
  hasCompactStates?: boolean;
  listRef?: RefObject<FlashListRef<Item> | null>;
};

function NextPageFooter({ query }: { query: ListQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasNextPage || query.fetchStatus === "paused") return null;
  return (
    <Column style={styles.footer}>
      {query.isFetchNextPageError && query.fetchStatus === "idle" ? (
        <RetryBanner failure="nextPageFailed" onRetry={() => query.fetchNextPage?.()} />
      ) : (
        <ActivityIndicator aria-label={t("states.loadingMore")} color={colors.textSecondary} />
      )}
    </Column>
  );
}

/** The app's one list: loading, empty, error and offline states, refresh and infinite scroll. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  emptyState,
  variant = "cards",
  header,
  skeleton,
  errorState,
  hasCompactStates,
  listRef,
}: PagedListProps<Item>): ReactElement {
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = useRefreshControl();
  useScrollToTop(listRef ?? ownListRef);
  useScreenQuery(query);

  const data = getAvailableData(query);
  const items = Array.isArray(data) ? data : data?.items;
  const hasRefreshFailed =
    Boolean(items && query.error) && !query.isFetchNextPageError && query.fetchStatus === "idle";
  const defaultSkeleton = variant === "rows" ? <RowsSkeleton /> : <CardsSkeleton />;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      ref={listRef ?? ownListRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCell variant={variant} isFirst={index === 0} isLast={index + 1 === items?.length}>
          {renderItem(item, index)}
        </ListCell>
      )}
      ListHeaderComponent={
        <Column
          gap="md"
          style={[styles.header, (Boolean(header) || hasRefreshFailed) && styles.filledHeader]}
        >
          {hasRefreshFailed && <RetryBanner failure="refreshFailed" onRetry={query.refetch} />}
          {header}
        </Column>
      }
      ListEmptyComponent={
        items ? (
          emptyState
        ) : (
          <QueryFallback
            query={query}
            skeleton={skeleton ?? defaultSkeleton}
            errorState={errorState}
            isCompact={hasCompactStates}
          />
        )
      }
      ListFooterComponent={items && <NextPageFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // By default FlashList holds its position, which would leave new first items out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // react-native-web would also dismiss on a scroll that new results cause.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_PADDING },
  header: { paddingTop: spacing.md },
  filledHeader: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
