import type { Page } from "@playwright/test";
import path from "node:path";

import { expectNoAccessibilityViolations } from "./accessibility";
import { VIEWPORTS, type ViewportName } from "./viewports";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");
/** Covers image transitions, and the layout passes that follow a resize. */
const RENDER_DELAY_MS = 350;

async function waitUntilRendered(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/**
 * Writes `screenshots/{name}.{viewport}.{light,dark}.png` for the phone viewport and each of
 * `extraViewports`, and checks accessibility. The caller first waits for the screen's content.
 */
export async function captureScreen(
  page: Page,
  name: string,
  extraViewports: ViewportName[] = [],
): Promise<void> {
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;
  // The pointer would leave the last pressed control in its hover state.
  await page.mouse.move(0, 0);

  for (const viewportName of ["phone", ...extraViewports] as const) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    for (const colorScheme of ["dark", "light"] as const) {
      const fileName = `${name}.${viewportName}.${colorScheme}.png`;
      await page.emulateMedia({ colorScheme });
      await waitUntilRendered(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      if (viewportName === "phone" || colorScheme === "light") {
        await expectNoAccessibilityViolations(page, fileName);
      }
    }
  }
  await page.setViewportSize(originalViewport);
}
