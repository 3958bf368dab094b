import { createPost, listFeedPosts } from "@crewgrid/api-client";
import { randomUUID } from "node:crypto";

import { hideContent } from "../../support/community";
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

test("feed", async ({ page, server }) => {
  const releaseFeed = await holdRequests(page, "/feed");
  await openApp(page, await server.signInToDemo("member"));
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "posts/feed-loading");

  await releaseFeed();
  await expect(page.getByRole("button", { name: "Post options" }).first()).toBeVisible();
  await captureScreen(page, "posts/feed", ["small", "desktop", "tall"]);

  await setOnline(page, false);
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await captureScreen(page, "posts/feed-offline");

  await setOnline(page, true);
  await failRequests(page, "/feed");
  await clickButton(page, "Refresh");
  await expect(page.getByRole("button", { name: "Retry", exact: true })).toBeVisible();
  await captureScreen(page, "posts/feed-refresh-failed");
});

test("feed with the data saver on", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/settings");
  await page.getByRole("switch", { name: "Data saver" }).click();
  await page.goto("/");
  await expect(page.getByText("Tap to load").first()).toBeVisible();
  await captureScreen(page, "posts/feed-data-saver", ["tall"]);

  await failRequests(page, /^\/media\//);
  await clickButton(page, /Tap to load$/);
  await expect(page.getByText(/retry/i)).toBeVisible();
  await captureScreen(page, "posts/feed-image-failed");
});

test("a member's posts", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  await openApp(page, member, `/posts?authorId=${member.id}`);
  await expect(page.getByRole("button", { name: "Post options" }).first()).toBeVisible();
  await captureScreen(page, "posts/list");

  await clickButton(page, "Post options");
  await clickButton(page, "Edit post");
  await page.getByRole("textbox", { name: "Post text" }).pressSequentially("Update: ");
  await captureScreen(page, "posts/composer-edit");
});

test("post", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const { data } = await listFeedPosts({ client: member.client, query: { limit: 100 } });
  const post = data.items.find(
    ({ authorId, images, commentCount }) =>
      authorId !== member.id && images.length > 0 && commentCount > 1,
  );
  await openApp(page, member, `/posts/${post?.id}`);
  await expect(page.getByRole("button", { name: "Comment options" }).first()).toBeVisible();
  await captureScreen(page, "posts/detail", ["small", "desktop"]);

  await clickButton(page, /^Photo 1/);
  await captureScreen(page, "posts/image-viewer");

  await clickButton(page, "Close");
  await clickButton(page, "Post options");
  await clickButton(page, "Report post");
  await page.getByRole("radio", { name: "Fake job" }).click();
  await captureScreen(page, "posts/report", ["small", "desktop"]);

  await page.goto(`/posts/${randomUUID()}`);
  await expect(page.getByText("This isn’t available")).toBeVisible();
  await captureScreen(page, "posts/not-found");
});

test.describe("a new member", () => {
  test.use({ serverOptions: {} });

  test("empty and failed feed", async ({ page, server }) => {
    const restoreFeed = await failRequests(page, "/feed");
    await openApp(page, await server.createMember());
    await expect(page.getByText("That didn’t load")).toBeVisible();
    await captureScreen(page, "posts/feed-error");

    await restoreFeed();
    await clickButton(page, "Retry");
    await expect(page.getByRole("button", { name: "Find people" })).toBeVisible();
    await captureScreen(page, "posts/feed-empty", ["small"]);
  });

  test("hidden post and own comment", async ({ page, server }) => {
    const author = await server.createMember({ name: "Owen Bevan" });
    await openApp(page, author, `/posts?authorId=${author.id}`);
    await expect(page.getByText("No posts yet")).toBeVisible();
    await captureScreen(page, "posts/list-empty");

    const text = "Selling my spare survival suit. Message me for the price.";
    const { data: post } = await createPost({
      client: author.client,
      body: { text, category: "marine_and_offshore" },
    });
    await page.goto(`/posts/${post.id}`);
    await expect(page.getByText("No comments yet")).toBeVisible();
    await captureScreen(page, "posts/no-comments");

    await fillTextbox(page, "Add a comment", "Size large, serviced in March.");
    await clickButton(page, "Send comment");
    await clickButton(page, "Comment options");
    await clickButton(page, "Edit comment");
    await expect(page.getByRole("button", { name: "Save" })).toBeVisible();
    await captureScreen(page, "posts/comment-edit");

    await hideContent(server, { targetType: "post", targetId: post.id });
    await page.reload();
    await expect(page.getByRole("status").first()).toContainText("Hidden by a moderator");
    await captureScreen(page, "posts/hidden");
  });

  test("composer", async ({ page, server }) => {
    const author = await server.createMember({
      name: "Ingrid Haugen",
      categories: ["renewable_energy"],
    });
    await openApp(page, author, "/posts/new");
    await clickButton(page, "Post");
    await captureScreen(page, "posts/composer-invalid");

    await fillTextbox(
      page,
      "Post text",
      "Last of 64 turbines energised this morning. 412 days offshore without a lost-time injury.",
    );
    await choosePhotos(page, "Add photos", 3);
    await expect(page.getByRole("button", { name: "Remove Photo 3 of 3" })).toBeVisible();
    await captureScreen(page, "posts/composer", ["small", "desktop"]);

    await setOnline(page, false);
    await captureScreen(page, "posts/composer-offline");

    await setOnline(page, true);
    const releaseUploads = await holdRequests(page, "/media");
    await clickButton(page, "Post");
    await captureScreen(page, "posts/composer-uploading");

    await releaseUploads();
    await expect(page.getByText("Your post is live")).toBeVisible();
    await captureScreen(page, "posts/feed-published");

    await clickButton(page, "Post options");
    await captureScreen(page, "posts/menu");

    await clickButton(page, "Delete post");
    await captureScreen(page, "posts/delete");
  });
});
