import type { Profile } from "@crewgrid/api-client";
import type { UseQueryResult } from "@tanstack/react-query";

import { useCurrentUser } from "../useCurrentUser";
import { useProfileQuery } from "./useProfileQuery";

export function useOwnProfileQuery(options?: { staleTime: number }): UseQueryResult<Profile> {
  return useProfileQuery(useCurrentUser().id, options);
}
