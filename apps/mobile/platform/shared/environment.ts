import Constants from "expo-constants";

export const APP_VERSION = Constants.expoConfig?.version ?? "unknown";

export function removeTrailingSlash(url: string): string {
  return url.replace(/\/$/, "");
}

export function getConfiguredApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
  }
  return removeTrailingSlash(apiUrl);
}

export function getSentryDsn(): string | undefined {
  return Constants.expoConfig?.extra?.sentryDsn;
}
