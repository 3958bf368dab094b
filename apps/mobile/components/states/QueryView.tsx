import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getAvailableData } from "../../api/errors";
import { spacing } from "../../theme/tokens";
import { useScreenQuery } from "../layout/screenQueries";
import { ScrollContent } from "../layout/ScrollContent";
import { CardsSkeleton } from "../skeletons/CardsSkeleton";
import { QueryFallback, type QueryState } from "./QueryFallback";
import { RetryBanner } from "./RetryBanner";

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** Replaces the standard error, not-found and no-permission states. */
  errorState?: ReactElement;
  /** For a section inside other scrolling content: its states are compact and have no margins. */
  isInline?: boolean;
};

/** Renders `children` with the query's data, and every other state of the query itself. */
export function QueryView<Data>({
  query,
  children,
  skeleton,
  errorState,
  isInline = false,
}: QueryViewProps<Data>): ReactElement {
  useScreenQuery(query);

  const data = getAvailableData(query);
  if (data === undefined) {
    const fallback = (
      <QueryFallback
        query={query}
        skeleton={skeleton ?? <CardsSkeleton count={isInline ? 1 : 3} />}
        errorState={errorState}
        isCompact={isInline}
      />
    );
    return isInline ? fallback : <ScrollContent>{fallback}</ScrollContent>;
  }
  return (
    <>
      {query.error && query.fetchStatus === "idle" ? (
        <View style={!isInline && styles.banner}>
          <RetryBanner failure="refreshFailed" onRetry={query.refetch} />
        </View>
      ) : null}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
