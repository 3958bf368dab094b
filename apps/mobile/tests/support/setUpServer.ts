import { cleanupAsync } from "@testing-library/react-native";

import type { ServerOptions } from "../../../../tests/support/spawnServer";
import { TestServer } from "../../../../tests/support/TestServer";
import { sendHttpRequest } from "./nodeRuntime";

/** Runs one server for the tests of the enclosing file or `describe` block. */
export function setUpServer(options: ServerOptions = {}): TestServer {
  const server = new TestServer(sendHttpRequest);
  beforeAll(() => server.start(options));
  afterAll(() => server.stop());
  return server;
}

const singleTestServers: TestServer[] = [];
afterEach(async () => {
  await cleanupAsync();
  await Promise.all(singleTestServers.splice(0).map((server) => server.stop()));
});

/** Starts a server inside a test that needs an empty database, its own clock or its own options. */
export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const server = new TestServer(sendHttpRequest);
  singleTestServers.push(server);
  await server.start(options);
  return server;
}
