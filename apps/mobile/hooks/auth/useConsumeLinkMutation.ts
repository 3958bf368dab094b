import { consumeMagicLink, type Session } from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

export function useConsumeLinkMutation(
  onVerified: (session: Session) => void,
): UseMutationResult<Session, Error, string> {
  const client = useApiClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: async (token: string) => (await consumeMagicLink({ client, body: { token } })).data,
    onSuccess: onVerified,
  });
}
