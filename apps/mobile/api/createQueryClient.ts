import { MutationCache, QueryCache, QueryClient, type Query } from "@tanstack/react-query";
import { isAxiosError, isCancel } from "axios";

import type { CrashReporter } from "../platform/PlatformServices";
import { showErrorToast } from "../utils/toast";
import { getErrorMessage, isTransientError, UserFacingError } from "./errors";
import { discardLaterPages } from "./pages";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** Suppresses the default error toast. */
      isErrorHandled?: boolean;
    };
  }
}

const SHARED_RESPONSE_MAX_AGE_MS = 5_000;

// A screen starts a query early, and the section that shows it mounts later. That is one request.
function shouldRefetchOnMount(query: Query): boolean {
  return query.getObserversCount() <= 1 || query.isStaleByTime(SHARED_RESPONSE_MAX_AGE_MS);
}

// A query is cancelled, and stays mounted, when its account receives a new access token.
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount === 0 && (isTransientError(error) || isCancel(error));
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!isAxiosError(error) && !(error instanceof UserFacingError)) {
      crashReporter.reportError(error);
    }
  }

  const queryCache = new QueryCache({ onError: reportUnexpectedError });
  // A reopened list starts at the top, and would otherwise refetch every page in sequence.
  queryCache.subscribe(({ type, query }) => {
    if (type === "observerRemoved" && query.getObserversCount() === 0) {
      discardLaterPages(query);
    }
  });

  const mutationCache = new MutationCache({
    onError(error, _variables, _context, mutation) {
      reportUnexpectedError(error);
      if (!mutation.meta?.isErrorHandled && !isCancel(error)) {
        showErrorToast(getErrorMessage(error));
      }
    },
  });

  return new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      // An unused query stays in memory, because the offline cache is a snapshot of this one.
      queries: { gcTime: Infinity, retry: shouldRetryQuery, refetchOnMount: shouldRefetchOnMount },
      mutations: {
        // A write made offline fails at once; it is never queued for later.
        networkMode: "always",
        // A mutation's variables can include a password.
        gcTime: 500,
      },
    },
  });
}
