import {
  changePassword,
  confirmEmail,
  consumeMagicLink,
  type Credentials,
  login,
  resetPassword,
  type Session,
} from "@crewgrid/api-client";
import { z } from "zod";

import { createApiClient } from "../../api/createApiClient";
import { getApiError } from "../../api/errors";
import {
  codeSchema,
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
} from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";
import { usePlatform } from "../usePlatform";
import { useSession } from "../useSession";
import { registerOrSignIn } from "./registerOrSignIn";
import { requestCode, type SignedOutCodePurpose } from "./useRequestCodeMutation";

/** True for a failure that belongs to no field. The account screens show it in a banner. */
export function isFormError(error: unknown): boolean {
  return !getApiError(error)?.details?.fields;
}

export function useSignUpForm(): ApiForm<Credentials> {
  const { startSession } = useSession();
  return useApiForm({
    schema: z.object({ email: emailSchema, password: newPasswordSchema }),
    defaultValues: { email: "", password: "" },
    send: (body, { client }) => registerOrSignIn(client, body),
    onSuccess: (session) => startSession(session),
    isErrorHandled: isFormError,
  });
}

export function useSignInForm(): ApiForm<Credentials> {
  const { startSession } = useSession();
  return useApiForm({
    schema: z.object({ email: emailSchema, password: currentPasswordSchema }),
    defaultValues: { email: "", password: "" },
    send: (body, { client }) => login({ client, body }),
    onSuccess: ({ data }) => startSession(data),
    isErrorHandled: isFormError,
  });
}

export function useRequestCodeForm(
  purpose: SignedOutCodePurpose,
  initialEmail: string,
  onSent: (email: string) => void,
): ApiForm<{ email: string }> {
  return useApiForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: initialEmail },
    send: ({ email }, { client }) => requestCode(client, { purpose, email }),
    onSuccess: (_response, { email }) => onSent(email),
    isErrorHandled: isFormError,
  });
}

export function useSignInCodeForm(
  email: string,
  onVerified: (session: Session) => void,
): ApiForm<{ code: string }> {
  return useApiForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: "" },
    send: ({ code }, { client }) => consumeMagicLink({ client, body: { email, code } }),
    onSuccess: ({ data }) => onVerified(data),
    isErrorHandled: isFormError,
  });
}

export function useResetPasswordForm(email: string): ApiForm<{ code: string; password: string }> {
  const { startSession } = useSession();
  return useApiForm({
    schema: z.object({ code: codeSchema, password: newPasswordSchema }),
    defaultValues: { code: "", password: "" },
    send: (values, { client }) => resetPassword({ client, body: { email, ...values } }),
    onSuccess: ({ data }) => startSession(data),
    isErrorHandled: isFormError,
  });
}

/** Sets the password of a `session` that has not been started yet. */
export function useNewPasswordForm(
  session: Session,
  onSaved: (session: Session) => void,
): ApiForm<{ newPassword: string }> {
  const services = usePlatform();
  return useApiForm({
    schema: z.object({ newPassword: newPasswordSchema }),
    defaultValues: { newPassword: "" },
    send: (body) =>
      changePassword({ client: createApiClient(services, session.accessToken), body }),
    onSuccess: ({ data: user }) => onSaved({ ...session, user }),
    isErrorHandled: isFormError,
  });
}

export function useConfirmEmailForm(): ApiForm<{ code: string }> {
  const { updateUser } = useSession();
  return useApiForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: "" },
    send: (body, { client }) => confirmEmail({ client, body }),
    onSuccess: ({ data }) => updateUser(data),
    isErrorHandled: isFormError,
  });
}
