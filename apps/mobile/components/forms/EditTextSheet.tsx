import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiForm } from "../../hooks/useApiForm";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { SubmitButton } from "./SubmitButton";
import { TextField } from "./TextField";

type EditTextSheetProps<Values extends FieldValues> = {
  apiForm: ApiForm<Values>;
  title: string;
  /** Shown above the field. */
  message?: string;
  submitLabel?: string;
  isDestructive?: boolean;
  onClose: () => void;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  maxLength: number;
};

/** A form of one multiline field, in a sheet that is open while it is mounted. */
export function EditTextSheet<Values extends FieldValues>({
  apiForm: { form, submit, isSubmitting },
  title,
  message,
  submitLabel,
  isDestructive,
  onClose,
  ...fieldProps
}: EditTextSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={
        <SubmitButton
          label={submitLabel ?? t("common.save")}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {message !== undefined && <Text color="secondary">{message}</Text>}
      <TextField multiline control={form.control} {...fieldProps} />
    </Sheet>
  );
}
