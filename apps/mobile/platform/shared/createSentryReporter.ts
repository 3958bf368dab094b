import { captureException, init } from "@sentry/react-native";

import type { CrashReporter } from "../PlatformServices";
import { getSentryDsn } from "./environment";
import { scrubCrashReport } from "./scrubCrashReport";

export function createSentryReporter(): CrashReporter {
  const dsn = getSentryDsn();
  init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and on-screen text, and a native crash report bypasses `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashReport,
  });
  return { reportError: (error) => void captureException(error) };
}
