import AsyncStorage from "@react-native-async-storage/async-storage";
import { createURL } from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { Platform, Share } from "react-native";

import type { PlatformServices } from "../PlatformServices";
import { createPickerService } from "../shared/createPickerService";
import { removeTrailingSlash } from "../shared/environment";
import * as gestureViews from "../shared/gestureViews";
import { attachments } from "./attachments";
import { DatePicker } from "./DatePicker";
import { files } from "./files";
import { HtmlPreview } from "./HtmlPreview";
import { loadDocumentFonts } from "./loadDocumentFonts";
import { pdfRenderer } from "./pdfRenderer";
import { subscribeToConnectivity } from "./subscribeToConnectivity";
import { UiProvider } from "./UiProvider";

function createLinkUrl(path: string): string {
  const appUrl = process.env.EXPO_PUBLIC_APP_URL;
  return appUrl ? removeTrailingSlash(appUrl) + path : createURL(path);
}

async function shareLink(url: string): Promise<"shared"> {
  // A menu that has just unmounted stays presented until the current task ends, and iOS would
  // present the share sheet on it.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  await Share.share(Platform.OS === "ios" ? { url } : { message: url });
  return "shared";
}

/** The arguments are the services that differ between the production and dev entry points. */
export function createPhoneServices({
  apiUrl,
  crashReporter,
  push,
}: Pick<PlatformServices, "apiUrl" | "crashReporter" | "push">): PlatformServices {
  return {
    apiUrl,
    httpAdapter: "xhr",
    createWebSocket: (url) => new WebSocket(url),
    subscribeToConnectivity: (listener) => subscribeToConnectivity(apiUrl, listener),
    storage: AsyncStorage,
    tokenStore: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    files,
    attachments,
    pickers: createPickerService(files),
    pdfRenderer,
    loadDocumentFonts,
    createLinkUrl,
    shareLink,
    push,
    browser: null,
    crashReporter,
    UiProvider,
    ...gestureViews,
    DatePicker,
    HtmlPreview,
  };
}
