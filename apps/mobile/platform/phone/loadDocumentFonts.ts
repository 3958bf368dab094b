import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import type { DocumentFonts } from "../PlatformServices";

async function loadDataUrl(fontModule: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(fontModule).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

/** A web view cannot read the app's bundled files, so the fonts are inlined in the HTML. */
export async function loadDocumentFonts(): Promise<DocumentFonts> {
  return {
    regularUrl: await loadDataUrl(Inter_400Regular),
    boldUrl: await loadDataUrl(Inter_700Bold),
  };
}
