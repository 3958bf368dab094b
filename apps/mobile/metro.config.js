const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// These values are inlined into cached modules, but Metro's cache key does not include them.
const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_APP_URL, SENTRY_DSN } = process.env;
config.cacheVersion = [EXPO_PUBLIC_API_URL, EXPO_PUBLIC_APP_URL, SENTRY_DSN].join();

module.exports = config;
