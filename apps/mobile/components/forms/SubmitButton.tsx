import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "../states/OfflineNotice";
import { Button, type ButtonProps } from "../ui/Button";
import { Column } from "../ui/Stack";

type SubmitButtonProps = ButtonProps & { requiresConnection?: boolean };

/** A form's main button. Offline, it is disabled under the reason. */
export function SubmitButton({
  requiresConnection = true,
  isDisabled,
  fill,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm" fill={fill}>
      {requiresConnection && <OfflineNotice message={t("states.offline.formDisabled")} />}
      <Button {...buttonProps} isDisabled={isDisabled || (requiresConnection && !isOnline)} />
    </Column>
  );
}
