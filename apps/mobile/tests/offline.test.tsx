import { createPost } from "@crewgrid/api-client";
import { screen } from "@testing-library/react-native";

import { getQueryCacheKey } from "../api/queryPersistence";
import { fillField, pressButton, renderApp, setUpServer } from "./support";

const server = setUpServer();
const DAY_MS = 86_400_000;

/** Opens Home online, and waits until its feed is in the offline cache. */
async function cacheFeed() {
  const member = await server.createMember();
  const text = `Crew change for ${member.id}`;
  await createPost({ client: member.client, body: { text, category: "upstream" } });
  const app = await renderApp(server, { member });
  await app.waitUntilStored(text);
  return { app, member, text, network: app.device.network };
}

it("shows cached posts under the Offline bar, with Post disabled, in airplane mode", async () => {
  const { app, text, network } = await cacheFeed();

  network.setOnline(false);
  await app.restart();

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New post" })).toBeDisabled();
});

it("shows the cached feed with its age after 30 days offline", async () => {
  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => getRealTime() - 30 * DAY_MS);
  const { app, text, network } = await cacheFeed();
  clock.mockRestore();

  network.setOnline(false);
  await app.restart();

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(await screen.findByText(/saved 30 days ago/)).toBeOnTheScreen();
});

it("refreshes the feed when the connection returns", async () => {
  const { app, member, text, network } = await cacheFeed();
  network.setOnline(false);
  await app.restart();
  await screen.findByText(text);
  await createPost({ client: member.client, body: { text: "Back onshore", category: "upstream" } });

  network.setOnline(true);

  expect(await screen.findByText("Back onshore")).toBeOnTheScreen();
});

it("keeps the cached feed after a refresh fails", async () => {
  const { app, text, network } = await cacheFeed();
  network.failRequests("GET /feed");
  await app.restart();
  await app.waitUntilStored('"errorUpdateCount":1');

  network.setOnline(false);
  await app.restart();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("discards a cache that another version of the app wrote", async () => {
  const { app, member, network } = await cacheFeed();
  const { entries } = app.device.storage;
  const cacheKey = getQueryCacheKey(member.id);
  network.setOnline(false);
  await app.stop();

  entries.set(cacheKey, JSON.stringify({ ...JSON.parse(entries.get(cacheKey)!), buster: "0.1.0" }));
  await app.restart();

  expect(await screen.findByText(/isn’t saved on your device/)).toBeOnTheScreen();
});

it("discards a corrupt cache without touching drafts", async () => {
  // Outside production builds, react-query logs the parse error.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  jest.mocked(console.warn).mockImplementationOnce(() => {});
  const { app, member, text } = await cacheFeed();
  await pressButton("New post");
  await fillField("Post text", "Half-written");
  await app.stop();

  app.device.storage.entries.set(getQueryCacheKey(member.id), '{"clientState": {"quer');
  await app.restart();

  await screen.findByText(text);
  await pressButton("New post");
  expect(await screen.findByDisplayValue("Half-written")).toBeOnTheScreen();
});
