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

const AXIOS = { regex: "^axios$", message: "Call the server through a hook." };

const IMPLEMENTATIONS = ["platform/phone", "platform/web"];

/** Forbids the app's `files` to import `directories`, dev/ and tests/. */
function restrictImports(files, directories, packages = []) {
  const directoryPattern = {
    regex: `^(\\./|(\\.\\./)+)(${["dev", "tests", ...directories].join("|")})(/|$)`,
    message: "See the direction of imports in docs/app-architecture.md.",
  };
  return {
    files: [`apps/mobile/${files}/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [directoryPattern, LARGE_PACKAGE_ROOTS, ...packages] },
      ],
    },
  };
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
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  restrictImports("**", []),
  restrictImports("app/**", IMPLEMENTATIONS, [AXIOS]),
  restrictImports("components/**", ["app", ...IMPLEMENTATIONS], [AXIOS]),
  restrictImports("components/ui", ["app", "hooks", "stores", "api", "platform"], [AXIOS]),
  restrictImports("hooks/**", ["app", "components", ...IMPLEMENTATIONS]),
  restrictImports("{api,stores,utils,theme,i18n,chat,passport,profile-import}/**", [
    "app",
    "components",
    "hooks",
    ...IMPLEMENTATIONS,
  ]),
);
