import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage, isTransientError } from "../../api/errors";
import { isFormError } from "../../hooks/auth/authForms";
import { Banner } from "../ui/Banner";

type RequestErrorBannerProps = { error?: Error | null; onRetry: () => void };

/** A failure that no field explains, such as an unreachable server or a suspended account. */
export function RequestErrorBanner({
  error,
  onRetry,
}: RequestErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error || !isFormError(error)) return null;
  const retryAction = { label: t("common.retry"), onPress: onRetry };
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={isTransientError(error) ? retryAction : undefined}
    />
  );
}
