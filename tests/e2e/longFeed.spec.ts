import { createPost, type Category } from "@crewgrid/api-client";
import type { Page } from "@playwright/test";

import { expect, openApp, test, type TestServer } from "./support";
import { clickButton } from "./support/pageActions";

const POST_COUNT = 1_000;
/** Keeps each author inside the write rate limit. */
const POSTS_PER_AUTHOR = 250;
const MAX_MOUNTED_POSTS = 40;

test.use({ serverOptions: {} });

/** Creates "Post 1" to "Post {postCount}". The feed shows "Post 1" first. */
async function publishPosts(server: TestServer, category: Category, postCount: number) {
  let author = await server.createMember();
  for (let position = postCount; position > 0; position -= 1) {
    if (position % POSTS_PER_AUTHOR === 0) {
      author = await server.createMember();
    }
    await createPost({
      client: author.client,
      body: { text: `Post ${position}`, category },
    });
  }
}

/** Returns the largest number of posts that were mounted on the way. */
async function scrollToPost(page: Page, targetPosition: number) {
  const posts = page.getByText(/^Post \d+$/);
  await posts.first().hover();
  let maxMountedCount = 0;
  let positions: number[] = [];
  while (!positions.some((position) => position >= targetPosition)) {
    await page.mouse.wheel(0, 1_600);
    positions = (await posts.allTextContents()).map((text) => Number(text.split(" ")[1]));
    maxMountedCount = Math.max(maxMountedCount, positions.length);
  }
  return maxMountedCount;
}

test("scrolling through 1,000 posts keeps a bounded number mounted", async ({ page, server }) => {
  await publishPosts(server, "upstream", POST_COUNT);
  await openApp(page, await server.createMember({ categories: ["upstream"] }));

  const maxMountedCount = await scrollToPost(page, POST_COUNT);

  expect(maxMountedCount).toBeLessThanOrEqual(MAX_MOUNTED_POSTS);
});

test("the feed keeps its position while another screen is open", async ({ page, server }) => {
  await publishPosts(server, "downstream", 60);
  await openApp(page, await server.createMember({ categories: ["downstream"] }));
  const post = page.getByText("Post 14", { exact: true });
  await page.getByText("Post 1", { exact: true }).hover();
  await page.mouse.wheel(0, 1_800);
  await expect(post).toBeInViewport();

  await clickButton(page, "New post");
  await clickButton(page, "Close");

  await expect(post).toBeInViewport();
});
