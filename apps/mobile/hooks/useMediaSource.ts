import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { formatAuthorization } from "../api/createApiClient";
import { useAccessToken } from "./useAccessToken";
import { usePlatform } from "./usePlatform";

export type MediaSize = "full" | "thumbnail";

/** Adds the server's origin and the access token to a media `url`, which is a path. */
export function useMediaSource(
  url: string | null | undefined,
  size: MediaSize,
): ImageSource | undefined {
  const { apiUrl } = usePlatform();
  const accessToken = useAccessToken();

  // On the web, expo-image downloads the image again whenever the source's identity changes.
  return useMemo(() => {
    if (!url) {
      return undefined;
    }
    return {
      uri: apiUrl + (size === "thumbnail" ? `${url}/thumbnail` : url),
      headers: accessToken ? { Authorization: formatAuthorization(accessToken) } : undefined,
    };
  }, [accessToken, apiUrl, size, url]);
}
