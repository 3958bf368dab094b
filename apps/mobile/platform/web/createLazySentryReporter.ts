import type { CrashReporter } from "../PlatformServices";
import { getSentryDsn } from "../shared/environment";

/** Sentry is a separate chunk, so that it does not delay the first screen on a slow link. */
export function createLazySentryReporter(): CrashReporter {
  const reporter = getSentryDsn()
    ? import("../shared/createSentryReporter").then((module) => module.createSentryReporter())
    : null;
  return { reportError: (error) => void reporter?.then(({ reportError }) => reportError(error)) };
}
