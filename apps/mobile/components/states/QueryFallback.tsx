import type { FetchStatus } from "@tanstack/react-query";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenQuery } from "../layout/screenQueries";
import { Skeleton } from "../skeletons/Skeleton";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";

/** The fields of a react-query result that the state components read. */
export type QueryState<Data> = ScreenQuery & {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
};

type QueryFallbackProps = {
  query: QueryState<unknown>;
  skeleton: ReactNode;
  errorState?: ReactElement;
  isCompact?: boolean;
};

/** The view of a query that has no data: its error, the offline state or a skeleton. */
export function QueryFallback({
  query,
  skeleton,
  errorState,
  isCompact,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.error) {
    return (
      errorState ?? (
        <ErrorState
          error={query.error}
          onRetry={() => void query.refetch()}
          isCompact={isCompact}
        />
      )
    );
  }
  if (query.fetchStatus === "paused") {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t("states.offline.emptyTitle")}
        message={t("states.offline.emptyMessage")}
        isCompact={isCompact}
      />
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
