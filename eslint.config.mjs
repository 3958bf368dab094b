import javascript from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/tests/**", "**/__tests__/**"];

const LARGE_PACKAGE_ROOTS = {
  regex: "^(lucide-react-native|date-fns|@expo-google-fonts/inter)$",
  allowTypeImports: true,
  message: "Import a subpath. The package root adds megabytes to the bundle.",
};

const OWN_PACKAGES = {
  regex: "^@crewgrid/mobile",
  message: "Import the app's own modules by a relative path.",
};

const SERVER_ACCESS = {
  regex: "^axios|/(useApiClient|createApiClient)$",
  message: "Call the server through a query or mutation hook.",
};

const DIRECTION_MESSAGE = "See the direction of imports in docs/app-architecture.md.";

/** Everything outside components/ui/ except the theme and the presentation helpers. */
const NON_PRESENTATION_MODULES = [
  "^\\.\\./(?!\\.\\./(theme/|utils/(nameSearch|openWebPage|text|toast)$))",
  "^(@crewgrid/|@tanstack/|expo-router|react-hook-form|zustand)",
].map((regex) => ({ regex, message: DIRECTION_MESSAGE }));

const REACT_LAYERS = ["app", "components", "hooks"];
const PLATFORM_IMPLEMENTATIONS = ["platform/phone", "platform/web"];

/** Node and browsers have these, so no test would notice that a phone does not. */
const INTL_CLASSES_MISSING_IN_HERMES = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "RelativeTimeFormat",
  "Segmenter",
];

/** Forbids the app's `files` to import dev/, tests/, `directories` and further `patterns`. */
function restrictImports(files, directories, patterns = []) {
  const directoryPattern = {
    regex: `^(\\./|(\\.\\./)+)(${["dev", "tests", ...directories].join("|")})(/|$)`,
    message: DIRECTION_MESSAGE,
  };
  return {
    files: [`apps/mobile/${files}.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [directoryPattern, LARGE_PACKAGE_ROOTS, OWN_PACKAGES, ...patterns] },
      ],
    },
  };
}

/** Like `restrictImports`, for code that receives its `PlatformServices` from an entry point. */
function restrictLayerImports(files, directories, patterns) {
  return restrictImports(files, [...directories, ...PLATFORM_IMPLEMENTATIONS], patterns);
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "packages/api-client/src/generated/", "services/"]),
  javascript.configs.recommended,
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: {
      globals: { Buffer: "readonly", console: "readonly", process: "readonly", URL: "readonly" },
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      // Playwright requires a fixture's first parameter to be an object pattern.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { "react-hooks": reactHooks },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "no-restricted-properties": [
        "error",
        ...INTL_CLASSES_MISSING_IN_HERMES.map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
      ],
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  // A later entry replaces an earlier one for the files that match both.
  restrictImports("**/*", []),
  restrictImports("platform/**/*", ["app", "hooks", "api", "stores"]),
  restrictImports("platform/shared/*", ["app", "hooks", "api", "stores", "phone", "web"]),
  restrictLayerImports("createApp", []),
  restrictLayerImports("app/**/*", [], [SERVER_ACCESS]),
  restrictLayerImports("components/**/*", ["app"], [SERVER_ACCESS]),
  restrictLayerImports("components/ui/*", [], [SERVER_ACCESS, ...NON_PRESENTATION_MODULES]),
  restrictLayerImports("hooks/**/*", ["app", "components"]),
  restrictLayerImports("{api,chat,passport,profile-import,utils}/**/*", REACT_LAYERS),
  restrictLayerImports("stores/**/*", [...REACT_LAYERS, "api"]),
  restrictLayerImports("{i18n,theme}/**/*", [...REACT_LAYERS, "api", "stores", "utils"]),
);
