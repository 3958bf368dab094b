import type { Page } from "@playwright/test";

import { createLinkedInArchive } from "../support/createLinkedInArchive";
import { expect, openApp, test } from "./support";
import { chooseFile } from "./support/chooseFile";

function getPreview(page: Page) {
  return page.getByTitle("Career Passport preview").contentFrame().locator("body");
}

test("prints the Career Passport through the browser", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/passport");
  await expect(getPreview(page)).toContainText("Eilidh Munro");
  // A capturing listener sees the print frame's load event before the app does.
  await page.evaluate(() => {
    function recordPrintedText({ target }: Event): void {
      const frameWindow = (target as HTMLIFrameElement).contentWindow;
      frameWindow?.addEventListener("beforeprint", () => {
        document.body.dataset.printedText = frameWindow.document.body.textContent;
      });
    }
    document.addEventListener("load", recordPrintedText, { capture: true });
  });

  await page.getByRole("button", { name: "Print or save as PDF" }).click();

  const previewText = (await getPreview(page).textContent()) ?? "";
  await expect(page.locator("body")).toHaveAttribute("data-printed-text", previewText);
});

test("downloads the profile as a JSON Resume file", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/import");
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export as JSON Resume" }).click();

  expect((await download).suggestedFilename()).toBe("Eilidh Munro resume.json");
});

test.describe("in Auckland", () => {
  test.use({ timezoneId: "Pacific/Auckland" });

  test("imports dates that read the same on the Passport in Chicago", async ({
    page,
    browser,
    server,
  }) => {
    const member = await server.createMember();
    await openApp(page, member, "/import");
    await chooseFile(page, "Choose files", createLinkedInArchive());
    await page.getByRole("button", { name: "Import 6 entries" }).click();
    await expect(page.getByText("6 entries added to your profile")).toBeVisible();

    const chicagoPage = await browser.newPage({ timezoneId: "America/Chicago" });
    await openApp(chicagoPage, member, "/passport");

    await expect(getPreview(chicagoPage)).toContainText("Delta Marine 2015 – Feb 2019");
    await chicagoPage.close();
  });
});
