import { createPost } from "@crewgrid/api-client";
import type { Page } from "@playwright/test";

import { expect, openApp, test, VIEWPORTS, type TestMember, type TestServer } from "./support";
import { choosePhotos, clickButton, fillTextbox } from "./support/pageActions";

test.use({
  serverOptions: {},
  viewport: VIEWPORTS.desktop,
  permissions: ["clipboard-read", "clipboard-write"],
});

/** The post's category is not the member's, so that other tests' feeds do not show it. */
async function publishPost({ client }: TestMember, text: string) {
  return (await createPost({ client, body: { text, category: "downstream" } })).data;
}

async function createAuthor(server: TestServer) {
  const member = await server.createMember({ categories: ["upstream"] });
  const post = await publishPost(member, "Turnaround starts on Monday");
  return { member, text: post.text, path: `/posts/${post.id}` };
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test("the address and the title follow the screen, also on Back", async ({ page, server }) => {
  const { member, path } = await createAuthor(server);
  await openApp(page, member);

  await clickButton(page, "0 comments");
  await expect(page).toHaveURL(path);
  await expect(page).toHaveTitle("Post · Crewgrid");

  await page.goBack();
  await expect(page).toHaveURL("/");
  await expect(page).toHaveTitle("Home · Crewgrid");
});

test("a reload stays on the same screen", async ({ page, server }) => {
  const { member, path } = await createAuthor(server);
  await openApp(page, member);
  await clickButton(page, "0 comments");
  await page.waitForURL(path);

  await page.reload();

  await expect(page.getByText("No comments yet")).toBeVisible();
});

test("a link survives sign-in", async ({ page, server }) => {
  const { member, path } = await createAuthor(server);
  await page.goto(path);

  await clickButton(page, "Sign in");
  await fillTextbox(page, "Email", member.email);
  await fillTextbox(page, "Password", member.password);
  await page.keyboard.press("Enter");

  await expect(page.getByText("No comments yet")).toBeVisible();
  await expect(page).toHaveURL(path);
});

test("the not-found screen leads to Home", async ({ page, server }) => {
  const { member, text } = await createAuthor(server);
  await openApp(page, member, "/no/such/page");

  await clickButton(page, "Go to Home");

  await expect(getVisibleText(page, text)).toBeVisible();
});

test("Tab and Enter open a sidebar link", async ({ page, server }) => {
  const { member, text } = await createAuthor(server);
  await openApp(page, member);
  await getVisibleText(page, text).waitFor();

  for (const key of ["Tab", "Tab", "Enter"]) {
    await page.keyboard.press(key);
  }

  await expect(page).toHaveURL("/search");
});

test("the keyboard skips the controls of a covered tab", async ({ page, server }) => {
  const { member, text } = await createAuthor(server);
  await openApp(page, member);
  await getVisibleText(page, text).waitFor();
  const homeButton = page.locator("[aria-label='New post']");
  await page.getByRole("link", { name: "Jobs" }).click();
  await page.waitForURL("/jobs");

  await homeButton.focus();

  await expect(homeButton).not.toBeFocused();
});

test("Escape closes an editor and keeps its draft", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/posts/new");
  await fillTextbox(page, "Post text", "Half-written");

  await page.keyboard.press("Escape");

  await clickButton(page, "New post");
  await expect(page.getByRole("textbox", { name: "Post text" })).toHaveValue("Half-written");
});

test("a draft's photo survives a reload", async ({ page, server }) => {
  await openApp(page, await server.createMember({ categories: ["technology"] }), "/posts/new");
  const preview = page.locator("img[src^='blob:']");
  await choosePhotos(page, "Add photos");
  await preview.waitFor();

  await page.reload();

  await expect(preview).toHaveJSProperty("naturalWidth", 1_600);
});

test("Refresh shows a post from another device", async ({ page, server }) => {
  const { member, text } = await createAuthor(server);
  await openApp(page, member);
  await getVisibleText(page, text).waitFor();
  await publishPost(member, "Written on the phone");

  await clickButton(page, "Refresh");

  await expect(getVisibleText(page, "Written on the phone")).toBeVisible();
});

test("Share copies the link", async ({ page, server, baseURL }) => {
  const { member, path } = await createAuthor(server);
  await openApp(page, member);

  await clickButton(page, "Share");

  await page.getByText("Link copied").waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(baseURL + path);
});
