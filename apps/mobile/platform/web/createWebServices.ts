import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";

import type { PlatformServices, Unsubscribe } from "../PlatformServices";
import { createPickerService } from "../shared/createPickerService";
import { removeTrailingSlash } from "../shared/environment";
import { attachments } from "./attachments";
import { browser } from "./browser";
import { DatePicker } from "./DatePicker";
import { files } from "./files";
import { HtmlPreview } from "./HtmlPreview";
import { loadDocumentFonts } from "./loadDocumentFonts";
import { LazyMessageList, LazyZoomGallery } from "./lazyViews";
import { pdfRenderer } from "./pdfRenderer";
import { UiProvider } from "./UiProvider";

function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const reportState = (): void => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener("online", reportState, { signal: controller.signal });
  window.addEventListener("offline", reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

async function copyLink(url: string): Promise<"copied"> {
  await setStringAsync(url);
  return "copied";
}

/** The arguments are the services that differ between the production and dev entry points. */
export function createWebServices({
  apiUrl,
  crashReporter,
}: Pick<PlatformServices, "apiUrl" | "crashReporter">): PlatformServices {
  return {
    // `apiUrl` may be a path on the page's own origin, which saves a CORS preflight per request.
    apiUrl: removeTrailingSlash(new URL(apiUrl, location.origin).href),
    httpAdapter: "xhr",
    createWebSocket: (url) => new WebSocket(url),
    subscribeToConnectivity,
    storage: AsyncStorage,
    tokenStore: AsyncStorage,
    files,
    attachments,
    pickers: createPickerService(files),
    pdfRenderer,
    loadDocumentFonts,
    createLinkUrl: (path) => location.origin + path,
    shareLink: copyLink,
    push: null,
    browser,
    crashReporter,
    UiProvider,
    MessageList: LazyMessageList,
    ZoomGallery: LazyZoomGallery,
    DatePicker,
    HtmlPreview,
  };
}
