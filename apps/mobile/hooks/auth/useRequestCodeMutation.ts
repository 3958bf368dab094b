import {
  type Client,
  requestDeletionCode,
  requestEmailConfirmation,
  requestMagicLink,
  requestPasswordReset,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

export type CodePurpose = "signIn" | "resetPassword" | "confirmEmail" | "deleteAccount";

export function requestCode(client: Client, purpose: CodePurpose, email: string): Promise<unknown> {
  switch (purpose) {
    case "signIn":
      return requestMagicLink({ client, body: { email } });
    case "resetPassword":
      return requestPasswordReset({ client, body: { email } });
    case "confirmEmail":
      return requestEmailConfirmation({ client });
    case "deleteAccount":
      return requestDeletionCode({ client });
  }
}

export function useRequestCodeMutation(
  purpose: CodePurpose,
): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  return useMutation({ mutationFn: (email: string) => requestCode(client, purpose, email) });
}
