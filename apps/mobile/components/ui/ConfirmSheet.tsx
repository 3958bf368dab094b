import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

type ConfirmSheetProps = Pick<SheetProps, "isOpen" | "onClose" | "title"> & {
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that the caller can close it once the write succeeds. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = true,
  isLoading,
  isDisabled,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="neutral"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
