import type { Page } from "@playwright/test";

import { PHOTO_PATH } from "../../support/fixtureFiles";

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).first().click();
}

export function fillTextbox(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Presses `buttonName` and selects the fixture photo `photoCount` times in the file chooser. */
export async function choosePhotos(page: Page, buttonName: string, photoCount = 1): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(Array.from({ length: photoCount }, () => PHOTO_PATH));
}

export async function fillOnboardingDetails(page: Page): Promise<void> {
  await fillTextbox(page, "Full name", "Eilidh Munro");
  await fillTextbox(page, "Headline", "E&I Technician, moving into offshore wind");
  await clickButton(page, "Country");
  await page.getByRole("searchbox").fill("uk");
  await page.getByRole("radio", { name: "United Kingdom" }).click();
}
