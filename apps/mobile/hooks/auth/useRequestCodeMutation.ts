import {
  type Client,
  requestDeletionCode,
  requestEmailChange,
  requestEmailConfirmation,
  requestMagicLink,
  requestPasswordReset,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

export type SignedOutCodePurpose = "signIn" | "resetPassword";

export type CodeRequest =
  | { purpose: SignedOutCodePurpose; email: string }
  | { purpose: "changeEmail"; email: string; password: string }
  | { purpose: "confirmEmail" | "deleteAccount" };

export function requestCode(client: Client, request: CodeRequest): Promise<unknown> {
  switch (request.purpose) {
    case "signIn":
      return requestMagicLink({ client, body: { email: request.email } });
    case "resetPassword":
      return requestPasswordReset({ client, body: { email: request.email } });
    case "changeEmail":
      return requestEmailChange({
        client,
        body: { email: request.email, password: request.password },
      });
    case "confirmEmail":
      return requestEmailConfirmation({ client });
    case "deleteAccount":
      return requestDeletionCode({ client });
  }
}

export function useRequestCodeMutation(
  request: CodeRequest,
  onSent?: () => void,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  return useMutation({ mutationFn: () => requestCode(client, request), onSuccess: onSent });
}
