import { getProfileOptions, type Profile } from "@crewgrid/api-client";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

export function useProfileQuery(
  userId: string,
  options?: { staleTime: number },
): UseQueryResult<Profile> {
  const client = useApiClient();
  return useQuery({ ...getProfileOptions({ client, path: { userId } }), ...options });
}
