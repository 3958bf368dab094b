import { revokeOtherSessions } from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

export function useRevokeOtherSessionsMutation(): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  return useMutation({ mutationFn: () => revokeOtherSessions({ client }) });
}
