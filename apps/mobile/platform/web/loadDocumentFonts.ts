import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";

import type { DocumentFonts } from "../PlatformServices";

export async function loadDocumentFonts(): Promise<DocumentFonts> {
  return {
    regularUrl: Asset.fromModule(Inter_400Regular).uri,
    boldUrl: Asset.fromModule(Inter_700Bold).uri,
  };
}
