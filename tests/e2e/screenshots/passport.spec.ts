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

const PROFILE_PATH = /^\/profiles\/[^/]+$/;

async function waitForPreview(page: Page) {
  const preview = page.getByTitle("Career Passport preview").last().contentFrame();
  await expect(preview.getByRole("heading", { level: 1 })).toBeVisible();
}

test("career passport", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/passport");
  await waitForPreview(page);
  await captureScreen(page, "passport/modern", ["small", "desktop"]);

  await page.getByRole("button", { name: "Sections" }).click();
  await captureScreen(page, "passport/sections");
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Contact details" }).click();
  await captureScreen(page, "passport/contact-details");
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Paper size" }).click();
  await captureScreen(page, "passport/paper-size");
  await page.getByRole("radio", { name: "Letter" }).click();

  await page.getByRole("radio", { name: "Classic" }).click();
  await setOnline(page, false);
  await expect(page.getByRole("main").getByText("Offline", { exact: true })).toBeVisible();
  await captureScreen(page, "passport/classic-offline");
  await setOnline(page, true);

  await page.getByRole("button", { name: "Open the full preview" }).click();
  await waitForPreview(page);
  await captureScreen(page, "passport/full-preview");
});

test("career passport states", async ({ page, server }) => {
  const member = await server.createMember({ name: "Adaeze Obi" });
  const releaseRequests = await holdRequests(page, PROFILE_PATH);
  await openApp(page, member, "/passport");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "passport/loading");

  await releaseRequests();
  await waitForPreview(page);
  await captureScreen(page, "passport/empty");

  await failRequests(page, PROFILE_PATH);
  await openApp(page, member, "/passport");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "passport/error");
});
