import { getMe, getMeQueryKey, type User } from "@crewgrid/api-client";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "./useApiClient";
import { useAuthentication } from "./useAuthentication";

/** Refreshes the user that `useCurrentUser` returns. The signed-in layout keeps it mounted. */
export function useMeQuery(): UseQueryResult<User> {
  const client = useApiClient();
  const updateUser = useAuthentication((state) => state.updateUser);

  return useQuery({
    queryKey: getMeQueryKey({ client }),
    async queryFn({ signal }) {
      const { data: user } = await getMe({ client, signal });
      updateUser(user);
      return user;
    },
  });
}
