import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type CodePurpose, useRequestCodeMutation } from "../../hooks/auth/useRequestCodeMutation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { showSuccessToast } from "../../utils/toast";
import { Button } from "../ui/Button";

type ResendCodeButtonProps = { purpose: CodePurpose; email: string };

export function ResendCodeButton({ purpose, email }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useRequestCodeMutation(purpose);
  return (
    <Button
      variant="text"
      label={t("auth.code.resend")}
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => mutate(email, { onSuccess: () => showSuccessToast(t("auth.code.resent")) })}
    />
  );
}
