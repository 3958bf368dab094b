import type { Page } from "@playwright/test";

import type { FileContent } from "../../../apps/mobile/platform/PlatformServices";

/** Presses the button named `buttonName`, and gives its file picker one file. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  { name, type, content }: FileContent,
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles({ name, mimeType: type, buffer: Buffer.from(content) });
}
