import type { CrashReporter } from "../platform/PlatformServices";

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error("Crash report:", error),
};
