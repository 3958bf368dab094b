import { act, cleanupAsync, render, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { resolve } from "node:path";

import type { TestMember, TestServer } from "../../../../tests/support/TestServer";
import { createApp } from "../../createApp";
import { createAuthenticationStore } from "../../stores/authentication";
import { FakeDevice } from "./FakeDevice";

const routeContext = getMockContext(resolve(__dirname, "../../app"));
// With a cold cache, compiling a screen on first use would exhaust the timeout of a `findBy` query.
routeContext.keys().forEach((routeFile) => routeContext(routeFile));

type RenderAppOptions = {
  /** Starts with this member's session already stored on the device. */
  member?: TestMember;
  path?: string;
  device?: FakeDevice;
};

export type TestApp = {
  device: FakeDevice;
  /** Opens `path` in the running app, as a tapped link does. */
  openLink: (path: string) => void;
  /** Ends the app, as killing its process does. */
  stop: () => Promise<void>;
  /** Discards everything in memory, and starts the app again on the same device. */
  restart: (path?: string) => Promise<void>;
  /** Waits for the offline cache, whose writes are throttled, to contain `text`. */
  waitUntilStored: (text: string) => Promise<void>;
};

/** Mounts the whole app, with the real router and screens, against `server`. */
export async function renderApp(
  server: TestServer,
  { member, path = "/", device = new FakeDevice() }: RenderAppOptions = {},
): Promise<TestApp> {
  const services = device.createServices(server.apiUrl);
  if (member) {
    createAuthenticationStore(services).getState().startSession(member);
  }

  let runIndex = 0;

  async function stopApp(): Promise<void> {
    runIndex += 1;
    await cleanupAsync();
  }

  async function startApp(location = "/"): Promise<void> {
    // expo-router's state is global, so only one app can be mounted at a time.
    await stopApp();
    const ownRunIndex = runIndex;
    // An unmounted app's throttled cache write still fires, unlike a killed process's.
    const setItem = async (key: string, value: string) =>
      ownRunIndex === runIndex ? device.storage.setItem(key, value) : undefined;
    const storage = { ...device.storage, setItem };

    const App = createApp({ ...services, storage }, { context: routeContext, location });
    render(<App />);
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  }

  await startApp(path);
  return {
    device,
    openLink: (link) => act(() => router.navigate(link)),
    stop: stopApp,
    restart: startApp,
    waitUntilStored: (text) =>
      waitFor(() => expect([...device.storage.entries.values()].join()).toContain(text)),
  };
}
