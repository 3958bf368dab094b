import { deleteAccount } from "@crewgrid/api-client";
import { randomUUID } from "node:crypto";

import { addReply, addThread, hideContent } from "../../support/community";
import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";
import { clickButton, fillTextbox } from "../support/pageActions";

test("forum lists", async ({ page, server }) => {
  const releaseCategories = await holdRequests(page, "/forum/categories");
  await openApp(page, await server.signInToDemo("member"), "/community");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "forum/loading");

  await releaseCategories();
  await expect(page.getByText("Exploration")).toBeVisible();
  await captureScreen(page, "forum/categories", ["small", "desktop"]);

  await page.getByRole("radio", { name: "Latest activity" }).click();
  await expect(page.getByText("Answered").first()).toBeVisible();
  await captureScreen(page, "forum/latest", ["small"]);

  await page.getByRole("searchbox").fill("offshore");
  await expect(page.getByRole("button", { name: "Category", exact: true })).toBeVisible();
  await expect(page.getByText(/\d+ repl/).first()).toBeVisible();
  await captureScreen(page, "forum/search");

  await page.getByRole("searchbox").fill("helideck");
  await expect(page.getByText("No matching threads")).toBeVisible();
  await captureScreen(page, "forum/no-matches");
});

test("category and thread", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/forum/categories/renewable_energy");
  await expect(page.getByText("Answered")).toBeVisible();
  await captureScreen(page, "forum/category");

  await clickButton(page, /What should I pack/);
  await expect(page.getByRole("button", { name: "Reply options" }).first()).toBeVisible();
  await captureScreen(page, "forum/thread", ["small", "desktop", "tall"]);
});

test("own thread", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/forum/categories/marine_and_offshore");
  await clickButton(page, /Gas detectors/);
  await expect(page.getByRole("button", { name: "Mark as answer" }).first()).toBeVisible();
  await captureScreen(page, "forum/own-thread");

  await clickButton(page, "Thread options");
  await clickButton(page, "Delete thread");
  await captureScreen(page, "forum/delete");
});

test("thread editor", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/forum/threads/new?category=upstream");
  await clickButton(page, "Post thread");
  await captureScreen(page, "forum/editor-invalid");

  await fillTextbox(page, "Title", "Does CompEx count for anything in wind?");
  await fillTextbox(page, "Details", "Mine is due for renewal next year. Is it worth keeping?");
  await captureScreen(page, "forum/editor");

  await clickButton(page, "Post thread");
  await expect(page.getByText("No replies yet")).toBeVisible();
  await captureScreen(page, "forum/no-replies");
});

test("hidden and anonymous content offline", async ({ page, server }) => {
  const author = await server.createMember();
  const replier = await server.createMember({ name: "Duncan Macleod" });
  const thread = await addThread(author);
  const reply = await addReply(replier, thread, "Message me for the crew list.");
  await hideContent(server, { targetType: "reply", targetId: reply.id });
  await deleteAccount({ client: author.client, body: { password: author.password } });
  await openApp(page, replier, `/forum/threads/${thread.id}`);
  await expect(page.getByText("Hidden by a moderator")).toBeVisible();

  await setOnline(page, false);
  await captureScreen(page, "forum/thread-hidden-offline");
});

test.describe("without threads", () => {
  test.use({ serverOptions: {} });

  test("failed, empty and missing forum content", async ({ page, server }) => {
    await failRequests(page, "/forum/categories");
    await openApp(page, await server.createMember(), "/community");
    await expect(page.getByText("That didn’t load")).toBeVisible();
    await captureScreen(page, "forum/error");

    await page.goto("/forum/categories/drilling_and_completions");
    await expect(page.getByText("No threads yet")).toBeVisible();
    await captureScreen(page, "forum/category-empty", ["small"]);

    await page.goto(`/forum/threads/${randomUUID()}`);
    await expect(page.getByText("This isn’t available")).toBeVisible();
    await captureScreen(page, "forum/not-found");
  });
});
