import { test as baseTest, expect } from "@playwright/test";

import type { ServerOptions } from "../../support/spawnServer";
import { TestServer } from "../../support/TestServer";
import { serveWebExport } from "./serveWebExport";

/** Chromium itself logs these for a refused or cut request, which error states need. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

type Deployment = { key: string; server: TestServer; appUrl: string; stop: () => Promise<void> };

type TestFixtures = {
  /** Override with `test.use({ serverOptions })`. */
  serverOptions: ServerOptions;
  deployment: Deployment;
  server: TestServer;
  failOnConsoleOutput: void;
};

type WorkerFixtures = { currentDeployment: { value?: Deployment } };

async function startDeployment(key: string, options: ServerOptions): Promise<Deployment> {
  const server = new TestServer();
  const webServer = await serveWebExport(() => server.apiUrl);
  await server.start({ appUrl: webServer.url, ...options });

  async function stop(): Promise<void> {
    webServer.stop();
    await server.stop();
  }
  return { key, server, appUrl: webServer.url, stop };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{ isDemo: true }, { option: true }],

  currentDeployment: [
    async ({}, use) => {
      const currentDeployment: WorkerFixtures["currentDeployment"] = {};
      await use(currentDeployment);
      await currentDeployment.value?.stop();
    },
    { scope: "worker" },
  ],

  // Tests of one file share a database. Playwright has no file scope, so the key provides it.
  deployment: async ({ currentDeployment, serverOptions }, use, { file }) => {
    const key = JSON.stringify([file, serverOptions]);
    if (currentDeployment.value?.key !== key) {
      await currentDeployment.value?.stop();
      currentDeployment.value = await startDeployment(key, serverOptions);
    }
    await use(currentDeployment.value);
  },

  server: ({ deployment }, use) => use(deployment.server),

  baseURL: ({ deployment }, use) => use(deployment.appUrl),

  failOnConsoleOutput: [
    async ({ context }, use) => {
      const messages: string[] = [];
      context.on("weberror", (webError) => messages.push(String(webError.error().stack)));
      context.on("console", (message) => {
        const isWarning = message.type() === "warning" || message.type() === "error";
        if (isWarning && !NETWORK_LOG_PATTERN.test(message.text())) {
          messages.push(message.text());
        }
      });
      await use();
      expect(messages, "console warnings and uncaught errors").toEqual([]);
    },
    { auto: true },
  ],
});
