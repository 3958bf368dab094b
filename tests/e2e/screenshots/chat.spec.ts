import { updateProfile } from "@crewgrid/api-client";
import type { Page } from "@playwright/test";

import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";
import { choosePhotos, clickButton, fillTextbox } from "../support/pageActions";

async function captureWhenVisible(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `chat/${name}`);
}

test("conversation list", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const releaseRequests = await holdRequests(page, "/conversations");
  await openApp(page, member, "/messages");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "chat/list-loading");

  await releaseRequests();
  await expect(page.getByRole("button", { name: /with Callum Reid/ })).toBeVisible();
  await captureScreen(page, "chat/list", ["small", "desktop"]);

  await clickButton(page, "New message");
  await captureWhenVisible(page, "Your connections", "new");

  await page.getByRole("searchbox").fill("Zebedee");
  await captureWhenVisible(page, / found$/, "new-no-matches");

  await openApp(page, await server.createMember(), "/messages");
  await captureWhenVisible(page, "No conversations yet", "list-empty");

  await failRequests(page, "/conversations");
  await openApp(page, member, "/messages");
  await captureWhenVisible(page, "Retry", "list-error");
});

test("thread", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/messages");
  await clickButton(page, /with Callum Reid/);
  await expect(page.getByText("That view beats the flare stack.")).toBeVisible();
  await expect(page.getByText("Reconnecting")).toBeHidden();
  await captureScreen(page, "chat/thread", ["small", "desktop"]);

  await clickButton(page, "Message options");
  await captureWhenVisible(page, "Report message", "message-options");
  await clickButton(page, "Report message");
  await captureWhenVisible(page, "Send report", "message-report");
  await page.keyboard.press("Escape");

  await choosePhotos(page, "Add a photo");
  await fillTextbox(
    page,
    "Message",
    "Applied this morning. Here is the view from my office for comparison.",
  );
  await captureWhenVisible(page, "Photo ready to send", "thread-draft");

  await setOnline(page, false);
  await captureWhenVisible(page, /back online/, "thread-offline");

  await setOnline(page, true);
  const restoreUploads = await failRequests(page, "/media");
  await clickButton(page, "Send");
  await captureWhenVisible(page, /^Not sent/, "thread-upload-failed");

  await restoreUploads();
  await expect(page.getByRole("alert").filter({ hasNotText: /^Not sent/ })).toBeHidden();
  await holdRequests(page, "/media");
  await clickButton(page, "Send");
  await captureWhenVisible(page, "Cancel", "thread-uploading");
});

test("thread while connecting", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await openApp(page, member, "/messages");
  await clickButton(page, /with Graham Petrie/);
  await captureWhenVisible(page, /Send me the dates/, "thread-reconnecting");

  await holdRequests(page, /^\/conversations\//);
  await openApp(page, member, page.url());
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "chat/thread-loading");
});

test("thread with privacy limits", async ({ page, server }) => {
  const [sender, recipient] = [
    await server.createMember(),
    await server.createMember({ name: "Freya Lund" }),
  ];
  const body = { messagePrivacy: "connections" } as const;
  await updateProfile({ client: sender.client, body });
  await openApp(page, recipient, `/messages/new?recipientId=${sender.id}`);
  await captureWhenVisible(page, /not accepting messages/, "new-refused");

  await openApp(page, sender, `/messages/new?recipientId=${recipient.id}`);
  await captureWhenVisible(page, "No messages yet", "thread-empty");

  await updateProfile({ client: recipient.client, body });
  await fillTextbox(page, "Message", "Are you still looking for a rigger?");
  await clickButton(page, "Send");
  await captureWhenVisible(page, /Connect to keep talking/, "thread-failed");
});
