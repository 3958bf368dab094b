import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the build's environment variables to `app.json`. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (!process.env.EXPO_PUBLIC_API_URL) {
    throw new Error(
      "EXPO_PUBLIC_API_URL must be the server's address, such as https://api.example.com, but is not set",
    );
  }
  return { ...config, extra: { ...config.extra, sentryDsn: process.env.SENTRY_DSN } };
}
