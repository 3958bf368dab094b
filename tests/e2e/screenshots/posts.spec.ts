import { listFeedPosts } from "@crewgrid/api-client";
import { randomUUID } from "node:crypto";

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
  await captureScreen(page, "home-loading");

  await releaseFeed();
  await expect(page.getByRole("button", { name: "Post options" }).first()).toBeVisible();
  await captureScreen(page, "home", ["small", "desktop", "tall"]);

  await setOnline(page, false);
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await captureScreen(page, "home-offline");

  await setOnline(page, true);
  await failRequests(page, "/feed");
  await clickButton(page, "Refresh");
  await expect(page.getByRole("button", { name: "Retry", exact: true })).toBeVisible();
  await captureScreen(page, "home-refresh-failed");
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
  await captureScreen(page, "post", ["small", "desktop"]);

  await clickButton(page, /^Photo 1/);
  await captureScreen(page, "image-viewer");

  await clickButton(page, "Close");
  await clickButton(page, "Post options");
  await clickButton(page, "Report post");
  await page.getByRole("radio", { name: "Fake job" }).click();
  await captureScreen(page, "report", ["small", "desktop"]);

  await page.goto(`/posts/${randomUUID()}`);
  await expect(page.getByText("This isn’t available")).toBeVisible();
  await captureScreen(page, "post-not-found");
});

test.describe("a new member", () => {
  test.use({ serverOptions: {} });

  test("empty and failed feed", async ({ page, server }) => {
    const restoreFeed = await failRequests(page, "/feed");
    await openApp(page, await server.createMember());
    await expect(page.getByText("That didn’t load")).toBeVisible();
    await captureScreen(page, "home-error");

    await restoreFeed();
    await clickButton(page, "Retry");
    await expect(page.getByRole("button", { name: "Find people" })).toBeVisible();
    await captureScreen(page, "home-empty", ["small"]);
  });

  test("composer", async ({ page, server }) => {
    const author = await server.createMember({
      name: "Ingrid Haugen",
      categories: ["renewable_energy"],
    });
    await openApp(page, author, "/posts/new");
    await clickButton(page, "Post");
    await captureScreen(page, "composer-invalid");

    await fillTextbox(
      page,
      "Post text",
      "Last of 64 turbines energised this morning. 412 days offshore without a lost-time injury.",
    );
    await choosePhotos(page, "Add photos", 3);
    await expect(page.getByRole("button", { name: "Remove Photo 3 of 3" })).toBeVisible();
    await captureScreen(page, "composer", ["small", "desktop"]);

    await setOnline(page, false);
    await captureScreen(page, "composer-offline");

    await setOnline(page, true);
    const releaseUploads = await holdRequests(page, "/media");
    await clickButton(page, "Post");
    await captureScreen(page, "composer-uploading");

    await releaseUploads();
    await expect(page.getByText("Your post is live")).toBeVisible();
    await captureScreen(page, "home-published");

    await clickButton(page, "Post options");
    await captureScreen(page, "post-menu");

    await clickButton(page, "Delete post");
    await captureScreen(page, "post-delete");
  });
});
