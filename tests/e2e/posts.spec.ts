import { createPost } from "@crewgrid/api-client";
import type { Page } from "@playwright/test";

import {
  expect,
  failRequests,
  holdRequests,
  openApp,
  test,
  type TestServer,
  VIEWPORTS,
} from "./support";
import { choosePhotos, clickButton } from "./support/pageActions";

test.use({ serverOptions: {} });

async function createAuthorWithPosts(server: TestServer, postCount: number) {
  const author = await server.createMember({ categories: ["exploration"] });
  for (let number = 1; number <= postCount; number += 1) {
    await createPost({
      client: author.client,
      body: { text: `Shift report ${number}`, category: "downstream" },
    });
  }
  return author;
}

test("the feed loads its next page on scrolling", async ({ page, server }) => {
  await openApp(page, await createAuthorWithPosts(server, 25));
  await page.getByText("Shift report 25").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText("Shift report 1", { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test("a press on the active tab scrolls the feed to the top", async ({ page, server }) => {
  await openApp(page, await createAuthorWithPosts(server, 15));
  const newestPost = page.getByText("Shift report 15");
  await newestPost.hover();
  await page.mouse.wheel(0, 1_000);
  await expect(newestPost).not.toBeInViewport();

  await page.getByRole("tab", { name: "Home" }).click();

  await expect(newestPost).toBeInViewport();
});

test("a form takes no edits while it submits", async ({ page, server }) => {
  await openApp(page, await server.createMember({ categories: ["technology"] }), "/posts/new");
  const textbox = page.getByRole("textbox", { name: "Post text" });
  await textbox.fill("Spudded today");
  await choosePhotos(page, "Add photos");
  await holdRequests(page, "/media");
  await clickButton(page, "Post");
  await expect(page.getByText(/^Uploading/)).toBeVisible();

  await textbox.click({ force: true });
  await page.keyboard.type("edit");

  await expect(textbox).toHaveValue("Spudded today");
});

async function openImageViewer(page: Page, server: TestServer) {
  await openApp(page, await server.createMember({ categories: ["upstream"] }), "/posts/new");
  await choosePhotos(page, "Add photos", 2);
  await clickButton(page, "Post");
  await expect(page.getByText("Your post is live")).toBeVisible();
  await clickButton(page, "Photo 1 of 2");
  await expect(page.getByRole("dialog").getByText("1 of 2")).toBeVisible();
}

test("the image viewer allows no text selection, which would cancel swipes", async ({
  page,
  server,
}) => {
  await openImageViewer(page, server);

  await page.getByRole("dialog").getByText("1 of 2").dblclick();

  expect(await page.evaluate(() => getSelection()?.toString())).toBe("");
});

test("the image viewer moves to the next photo on a swipe", async ({ page, server }) => {
  await openImageViewer(page, server);

  // The gallery is loaded on demand, so it can miss a swipe made as the viewer opens.
  await expect(async () => {
    await page.mouse.move(350, 420);
    await page.mouse.down();
    await page.mouse.move(30, 420, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole("dialog").getByText("2 of 2")).toBeVisible({ timeout: 2_000 });
  }).toPass({ timeout: 20_000 });
});

test("Escape closes a dialog and leaves the editor under it open", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/posts/new");
  await clickButton(page, /^Category/);
  await expect(page.getByRole("dialog", { name: "Category" })).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("textbox", { name: "Post text" })).toBeVisible();
});

test("Space chooses the focused option", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/posts/new");
  await clickButton(page, /^Category/);

  await page.getByRole("radio", { name: "Water utilities" }).press("Space");

  await expect(page.getByRole("button", { name: "Category: Water utilities" })).toBeVisible();
});

test("the sidebar leads from a pushed screen to another tab", async ({ page, server }) => {
  await page.setViewportSize(VIEWPORTS.desktop);
  await openApp(page, await createAuthorWithPosts(server, 1));
  await clickButton(page, "0 comments");
  await expect(page).toHaveURL(/\/posts\//);

  await page.getByRole("link", { name: "Jobs" }).click();

  await expect(page.getByRole("heading", { name: "Jobs", exact: true })).toBeVisible();
});

test("a failure in a dialog is shown above its backdrop", async ({ page, server }) => {
  await openApp(page, await createAuthorWithPosts(server, 1));
  await failRequests(page, /^\/posts\//);
  await clickButton(page, "Post options");
  await clickButton(page, "Delete post");

  await clickButton(page, "Delete");

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("unavailable");
});
