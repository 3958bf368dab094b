import type * as Playwright from "@playwright/test";
import type * as Unpdf from "unpdf";

import { findChromium } from "../../../../tests/support/findChromium";
import type { PrintDocument } from "../../platform/PlatformServices";
import { nodeRuntime } from "./nodeRuntime";

const POINTS_PER_INCH = 72;

/** Prints with Chromium, the engine behind expo-print on Android. */
export async function printWithChromium({
  html,
  pageWidth,
  pageHeight,
}: PrintDocument): Promise<Uint8Array<ArrayBuffer>> {
  const { chromium }: typeof Playwright = nodeRuntime.require("playwright-core");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    const pdf = await page.pdf({
      width: `${pageWidth / POINTS_PER_INCH}in`,
      height: `${pageHeight / POINTS_PER_INCH}in`,
      printBackground: true,
    });
    return new Uint8Array(pdf);
  } finally {
    await browser.close();
  }
}

/** Returns the text of each page of `pdf`. */
export async function extractPdfPages(pdf: Uint8Array): Promise<string[]> {
  const { extractText, getDocumentProxy }: typeof Unpdf = nodeRuntime.require("unpdf");
  const { text } = await extractText(await getDocumentProxy(Array.from(pdf)));
  return Array.from(text);
}
