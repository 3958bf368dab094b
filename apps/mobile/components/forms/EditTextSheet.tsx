import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiForm } from "../../hooks/useApiForm";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "./SubmitButton";
import { TextField } from "./TextField";

type EditTextSheetProps<Values extends FieldValues> = {
  apiForm: ApiForm<Values>;
  title: string;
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
  onClose,
  ...fieldProps
}: EditTextSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={<SubmitButton label={t("common.save")} isLoading={isSubmitting} onPress={submit} />}
    >
      <TextField multiline control={form.control} {...fieldProps} />
    </Sheet>
  );
}
