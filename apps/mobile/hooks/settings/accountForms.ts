import {
  changeEmail,
  changePassword,
  type Credentials,
  deleteAccount,
  requestEmailChange,
} from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import { showSuccessToast } from "../../utils/toast";
import {
  codeSchema,
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
} from "../../utils/validation";
import { isFormError } from "../auth/authForms";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useCurrentUser } from "../useCurrentUser";
import { useSession } from "../useSession";

export function usePasswordForm(
  onSaved: () => void,
): ApiForm<{ currentPassword: string; newPassword: string }> {
  const { hasPassword } = useCurrentUser();
  const { updateUser } = useSession();
  return useApiForm({
    schema: z.object({
      currentPassword: hasPassword ? currentPasswordSchema : z.string(),
      newPassword: newPasswordSchema,
    }),
    defaultValues: { currentPassword: "", newPassword: "" },
    send: (body, { client }) => changePassword({ client, body }),
    onSuccess: ({ data }) => {
      updateUser(data);
      showSuccessToast(t("settings.password.saved"));
      onSaved();
    },
  });
}

export function useEmailRequestForm(
  onSent: (credentials: Credentials) => void,
): ApiForm<Credentials> {
  return useApiForm({
    schema: z.object({ email: emailSchema, password: currentPasswordSchema }),
    defaultValues: { email: "", password: "" },
    send: (body, { client }) => requestEmailChange({ client, body }),
    onSuccess: (_response, credentials) => onSent(credentials),
  });
}

export function useEmailCodeForm(email: string, onSaved: () => void): ApiForm<{ code: string }> {
  const { updateUser } = useSession();
  return useApiForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: "" },
    send: ({ code }, { client }) => changeEmail({ client, body: { email, code } }),
    onSuccess: ({ data }) => {
      updateUser(data);
      showSuccessToast(t("settings.email.saved", { email: data.email }));
      onSaved();
    },
    isErrorHandled: isFormError,
  });
}

function useFinishDeletion(): () => void {
  const { signOut } = useSession();
  return () => {
    signOut();
    showSuccessToast(t("settings.deletion.done"));
  };
}

export function useDeletionPasswordForm(): ApiForm<{ password: string }> {
  return useApiForm({
    schema: z.object({ password: currentPasswordSchema }),
    defaultValues: { password: "" },
    send: (body, { client }) => deleteAccount({ client, body }),
    onSuccess: useFinishDeletion(),
  });
}

export function useDeletionCodeForm(): ApiForm<{ code: string }> {
  return useApiForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: "" },
    send: (body, { client }) => deleteAccount({ client, body }),
    onSuccess: useFinishDeletion(),
    isErrorHandled: isFormError,
  });
}
