import type { Page } from "@playwright/test";

import { expect, openApp, serveWebExport, test } from "./support";
import { choosePhotos } from "./support/pageActions";

test.use({ serverOptions: { instanceCount: 2 } });

async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await expect(page.getByRole("button", { name: "Send" })).toBeEnabled();
  await page.keyboard.press("Enter");
}

test("two browsers chat live through two server instances", async ({ page, browser, server }) => {
  const [firstMember, secondMember] = [await server.createMember(), await server.createMember()];
  const secondSite = await serveWebExport(() => server.instanceUrls[1]!);
  const secondPage = await browser.newPage();
  await openApp(page, firstMember, `/messages/new?recipientId=${secondMember.id}`);
  await openApp(
    secondPage,
    secondMember,
    `${secondSite.url}/messages/new?recipientId=${firstMember.id}`,
  );

  await sendText(secondPage, "Crew change is on Tuesday");
  await expect(page.getByText("Crew change is on Tuesday")).toBeVisible();
  await sendText(page, "See you at the heliport");
  await expect(secondPage.getByText("See you at the heliport")).toBeVisible();

  await secondPage.close();
  secondSite.stop();
});

test("a picked photo is sent and opens in the viewer", async ({ page, server }) => {
  const [sender, recipient] = [await server.createMember(), await server.createMember()];
  await openApp(page, sender, `/messages/new?recipientId=${recipient.id}`);

  await choosePhotos(page, "Add a photo");
  await page.getByRole("button", { name: "Send" }).click();
  await page.getByRole("button", { name: /^You, .*: Photo$/ }).click();

  await expect(page.getByLabel("Photo viewer")).toBeVisible();
});

test("scrolling up loads the history back to the first message", async ({ page, server }) => {
  const [sender, recipient] = [await server.createMember(), await server.createMember()];
  await openApp(page, sender, `/messages/new?recipientId=${recipient.id}`);
  for (let index = 1; index <= 35; index += 1) await sendText(page, `Update ${index}.`);
  await expect(page.getByText("Sending…")).toBeHidden();
  await openApp(page, sender, page.url());
  await page.getByText("Update 35.").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText("Update 1.")).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole("button", { name: "Go to the newest message" }).click();
  await expect(page.getByText("Update 35.")).toBeInViewport();
});
