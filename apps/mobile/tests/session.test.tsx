import { getMe, listPosts, logout, requestMagicLink } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { waitForMagicLink } from "../../../tests/support/authMail";
import { createNewAccount } from "../../../tests/support/newAccounts";
import {
  fillField,
  pressButton,
  renderApp,
  setUpServer,
  submitSignIn,
  type TestApp,
} from "./support";

const server = setUpServer();
const POST_TEXT = "Written by the first account";

async function writeDraft() {
  const member = await server.createMember({ categories: ["upstream"] });
  const app = await renderApp(server, { member, path: "/posts/new" });
  await fillField("Post text", POST_TEXT);
  return { member, app };
}

/** Another member's sign-in link signs the current account out. */
async function switchAccount(app: TestApp) {
  const nextMember = await server.createMember({ categories: ["downstream"] });
  await requestMagicLink({ client: server.createClient(), body: { email: nextMember.email } });
  app.openLink(await waitForMagicLink(server, nextMember.email));
  await pressButton("Sign in to Crewgrid");
  await screen.findByText("Find people");
}

function readStorage({ device }: TestApp) {
  return [...device.storage.entries].join();
}

it("keeps the access token out of unencrypted storage", async () => {
  const { member, app } = await writeDraft();

  await app.waitUntilStored("listFeedPosts");

  expect([...app.device.tokenStore.entries].join()).toContain(member.accessToken);
  expect(readStorage(app)).not.toContain(member.accessToken);
});

it("keeps an account's drafts through a 401", async () => {
  const { member, app } = await writeDraft();
  await app.stop();
  await logout({ client: member.client });

  await app.restart("/posts/new");
  await submitSignIn(member);

  expect(await screen.findByDisplayValue(POST_TEXT)).toBeOnTheScreen();
});

it("deletes an account's cache, drafts and attachments when it signs out", async () => {
  const { member, app } = await writeDraft();
  await pressButton("Add photos");
  await app.waitUntilStored("photo.jpeg");
  await app.waitUntilStored("listFeedPosts");

  await switchAccount(app);

  expect(readStorage(app)).not.toContain(member.id);
  expect(await app.device.fileSystem.attachments.listAttachmentIds()).toEqual([]);
});

it("neither shows nor stores a response that arrives after its account signed out", async () => {
  const { member, app } = await writeDraft();
  const releaseResponses = app.device.network.holdResponses("POST /posts");
  await pressButton("Post");
  await waitFor(async () => {
    const { data } = await listPosts({ client: member.client, query: { authorId: member.id } });
    expect(data.items).toHaveLength(1);
  });
  await switchAccount(app);

  releaseResponses();

  // A later write of the new account shows that the cache has been saved since the late response.
  await pressButton("New post");
  await fillField("Post text", "Written by the second account");
  await pressButton("Post");
  await app.waitUntilStored('"likeCount"');
  expect(screen.queryByText(POST_TEXT, { includeHiddenElements: true })).toBeNull();
  expect(readStorage(app)).not.toContain(POST_TEXT);
});

it("delivers a sign-out that was made offline, also after a restart", async () => {
  const member = await createNewAccount(server);
  const app = await renderApp(server, { member });
  app.device.network.setOnline(false);
  await pressButton("Use another account");
  await pressButton("Sign out of this device");
  await app.restart();

  app.device.network.setOnline(true);

  await waitFor(() => expect(getMe({ client: member.client })).rejects.toThrow("401"));
});
