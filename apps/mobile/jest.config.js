const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@formatjs",
  "@gorhom",
  "@sentry/react-native",
  "@shopify/flash-list",
  "lucide-react-native",
  "standard-navigation",
];

function createProject({ displayName, platform, testMatch, setupFilesAfterEnv }) {
  // `supportsReactCompiler` makes tests run the same memoized components as the bundles.
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: "<rootDir>/tests/support/environment.js",
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/mockNativeModules.ts",
      "<rootDir>/tests/support/failOnConsoleOutput.ts",
      ...setupFilesAfterEnv,
    ],
    transform: {
      "/node_modules/.*\\.(m?js|jsx|tsx?)$": [
        "babel-jest",
        { caller: { ...caller, isNodeModule: true } },
      ],
      "\\.[jt]sx?$": ["babel-jest", { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  };
}

const acceptanceTests = {
  testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/configureAcceptanceTests.ts"],
};

module.exports = {
  // The first test of a run also compiles the app.
  testTimeout: 180_000,
  // Each worker runs its own server, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  projects: [
    createProject({
      displayName: "unit",
      platform: "ios",
      testMatch: ["<rootDir>/**/__tests__/**/*.test.{ts,tsx}"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/configureUnitTests.ts"],
    }),
    createProject({ displayName: "ios", platform: "ios", ...acceptanceTests }),
    createProject({ displayName: "android", platform: "android", ...acceptanceTests }),
  ],
};
