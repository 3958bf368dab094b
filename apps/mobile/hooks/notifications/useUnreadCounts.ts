import { getUnreadCountsOptions, type UnreadCounts } from "@crewgrid/api-client";
import { useQuery } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

export function useUnreadCounts(): UnreadCounts {
  const client = useApiClient();
  // The socket updates the counts, and refetches them each time it opens.
  const { data } = useQuery({ ...getUnreadCountsOptions({ client }), staleTime: Infinity });
  return data ?? { messages: 0, notifications: 0 };
}
