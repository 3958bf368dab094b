import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "../states/OfflineNotice";
import type { FieldProps } from "./Field";
import { MessageBar, type MessageBarProps } from "./MessageBar";

type ReplyBarProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<MessageBarProps, "sendLabel" | "maxLength" | "isSubmitting" | "onSubmit" | "inputRef">;

/** A `MessageBar` that is bound to a form field and disabled offline. */
export function ReplyBar<Values extends FieldValues, Output>({
  control,
  name,
  ...barProps
}: ReplyBarProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value;
  return (
    <>
      <OfflineNotice message={t("states.offline.formDisabled")} />
      <MessageBar
        {...barProps}
        text={text}
        onChangeText={field.onChange}
        errorMessage={fieldState.error?.message}
        canSubmit={isOnline && text.trim() !== ""}
      />
    </>
  );
}
