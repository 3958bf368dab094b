import { onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useAccountValue } from "../useAccountValue";
import { usePreferences } from "../usePreferences";

const MAX_REQUESTED_URL_COUNT = 200;
const NO_URLS: string[] = [];

type ImageRequest = {
  status: "requested" | "deferred" | "failed";
  requestImage: () => void;
  reportFailure: () => void;
};

/**
 * Decides whether the image at `url` is downloaded. The data saver defers it until `requestImage`,
 * on any screen. A failed download is repeated on `requestImage` and when connectivity returns.
 */
export function useImageRequest(url: string): ImageRequest {
  const { isDataSaverEnabled } = usePreferences();
  const [requestedUrls, setRequestedUrls] = useAccountValue("requested-image-urls", NO_URLS);
  // Holds the URL, not a flag, so that a recycled list cell does not pass the failure on.
  const [failedUrl, setFailedUrl] = useState<string>();
  const isDeferred = isDataSaverEnabled && !requestedUrls.includes(url);

  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setFailedUrl(undefined)), []);

  function requestImage(): void {
    setFailedUrl(undefined);
    if (isDeferred) setRequestedUrls([url, ...requestedUrls].slice(0, MAX_REQUESTED_URL_COUNT));
  }

  const downloadStatus = failedUrl === url ? "failed" : "requested";
  return {
    status: isDeferred ? "deferred" : downloadStatus,
    requestImage,
    reportFailure: () => setFailedUrl(url),
  };
}
