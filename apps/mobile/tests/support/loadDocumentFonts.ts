import { readFile } from "node:fs/promises";

import type { DocumentFonts } from "../../platform/PlatformServices";
import { nodeRuntime } from "./nodeRuntime";

async function loadDataUrl(weightName: string): Promise<string> {
  const moduleName = `@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`;
  return `data:font/ttf;base64,${await readFile(nodeRuntime.require.resolve(moduleName), "base64")}`;
}

/** The same `data:` URLs as a phone builds from its bundled fonts. */
export async function loadDocumentFonts(): Promise<DocumentFonts> {
  return { regularUrl: await loadDataUrl("400Regular"), boldUrl: await loadDataUrl("700Bold") };
}
