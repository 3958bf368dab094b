import { openURL } from "expo-linking";
import { Linking, Platform } from "react-native";

import { t } from "../i18n";
import { showErrorToast } from "./toast";

/** Opens `url` in the phone's browser, or in a new tab. */
export async function openWebPage(url: string): Promise<void> {
  try {
    // On the web, expo-linking would navigate the app's own tab.
    await (Platform.OS === "web" ? Linking.openURL(url) : openURL(url));
  } catch {
    showErrorToast(t("system.errors.noBrowser"));
  }
}
