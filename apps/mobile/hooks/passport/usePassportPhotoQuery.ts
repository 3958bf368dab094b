import type { Client } from "@crewgrid/api-client";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { strFromU8 } from "fflate";

import { downloadBytes } from "../../api/downloadBytes";
import { useApiClient } from "../useApiClient";

async function downloadDataUrl(client: Client, photoUrl: string): Promise<string> {
  const bytes = await downloadBytes(client, `${photoUrl}/thumbnail`);
  const isLatin1 = true;
  return `data:image/jpeg;base64,${btoa(strFromU8(bytes, isLatin1))}`;
}

/** The thumbnail of `photoUrl` as a `data:` URL, which the offline cache can store. */
export function usePassportPhotoQuery(photoUrl: string | null): UseQueryResult<string> {
  const client = useApiClient();
  return useQuery({
    queryKey: [{ _id: "passportPhoto", photoUrl }],
    queryFn: photoUrl ? () => downloadDataUrl(client, photoUrl) : skipToken,
    // An upload never changes; a new photo has a new URL.
    staleTime: Infinity,
  });
}
