import { useQueryClient } from "@tanstack/react-query";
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
 * on any screen. A failed download is repeated on `requestImage` and after any successful query.
 */
export function useImageRequest(url: string): ImageRequest {
  const queryClient = useQueryClient();
  const { isDataSaverEnabled } = usePreferences();
  const [requestedUrls, setRequestedUrls] = useAccountValue("requested-image-urls", NO_URLS);
  // Holds the URL, not a flag, so that a recycled list cell does not pass the failure on.
  const [failedUrl, setFailedUrl] = useState<string>();
  const isDeferred = isDataSaverEnabled && !requestedUrls.includes(url);
  const hasFailed = failedUrl === url;

  // A response shows that the connection works again, after a refresh or a reconnection.
  useEffect(() => {
    if (!hasFailed) return;
    return queryClient.getQueryCache().subscribe((event) => {
      const isResponse =
        event.type === "updated" && event.action.type === "success" && !event.action.manual;
      if (isResponse) setFailedUrl(undefined);
    });
  }, [hasFailed, queryClient]);

  function requestImage(): void {
    setFailedUrl(undefined);
    if (isDeferred) setRequestedUrls([url, ...requestedUrls].slice(0, MAX_REQUESTED_URL_COUNT));
  }

  const downloadStatus = hasFailed ? "failed" : "requested";
  return {
    status: isDeferred ? "deferred" : downloadStatus,
    requestImage,
    reportFailure: () => setFailedUrl(url),
  };
}
