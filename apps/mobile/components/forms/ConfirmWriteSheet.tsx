import type { UseMutationResult } from "@tanstack/react-query";
import type { ComponentProps, ReactElement } from "react";

import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "../states/OfflineNotice";
import { ConfirmSheet } from "../ui/ConfirmSheet";

type ConfirmWriteSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  "onConfirm" | "isLoading" | "isDisabled" | "children"
> & {
  mutation: UseMutationResult<unknown, Error, void>;
  onSuccess?: () => void;
};

/** A confirmation that runs `mutation` and closes once it succeeds. It is disabled offline. */
export function ConfirmWriteSheet({
  mutation,
  onSuccess,
  ...sheetProps
}: ConfirmWriteSheetProps): ReactElement {
  const isOnline = useIsOnline();

  function handleSuccess(): void {
    sheetProps.onClose();
    onSuccess?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
}
