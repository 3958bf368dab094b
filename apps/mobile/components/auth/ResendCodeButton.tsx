import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type CodeRequest, useRequestCodeMutation } from "../../hooks/auth/useRequestCodeMutation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { showSuccessToast } from "../../utils/toast";
import { Button } from "../ui/Button";

export function ResendCodeButton({ request }: { request: CodeRequest }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useRequestCodeMutation(request, () =>
    showSuccessToast(t("auth.code.resent")),
  );
  return (
    <Button
      variant="text"
      label={t("auth.code.resend")}
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={mutate}
    />
  );
}
