import { defineConfig } from "@playwright/test";

import { VIEWPORTS } from "./tests/e2e/support/viewports";
import { findChromium } from "./tests/support/findChromium";

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // Each worker runs its own server, and PostgreSQL allows 100 connections by default.
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: VIEWPORTS.phone,
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "web", testDir: "tests/e2e", testIgnore: ["**/screenshots/**", "**/benchmark/**"] },
    {
      name: "screenshots",
      testDir: "tests/e2e/screenshots",
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
    { name: "benchmark", testDir: "tests/e2e/benchmark", workers: 1 },
  ],
});
