import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  type ReportTarget,
  useReportForm,
} from "../../hooks/moderation/useReportForm";
import { showSuccessToast } from "../../utils/toast";
import { FieldError } from "../forms/Field";
import { SubmitButton } from "../forms/SubmitButton";
import { TextField } from "../forms/TextField";
import { OptionRow } from "../ui/OptionRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type ReportFormProps = ReportTarget & { onClose: () => void };

function ReportForm({ onClose, ...target }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useReportForm(target, () => {
    onClose();
    showSuccessToast(t("reports.sent"));
  });
  const { field, fieldState } = useController({ control: form.control, name: "reason" });
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`reports.titles.${target.targetType}`)}
      footer={<SubmitButton label={t("reports.send")} isLoading={isSubmitting} onPress={submit} />}
    >
      <Text color="secondary">{t("reports.summary")}</Text>
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={t("reports.reasonLabel")}>
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            label={t(`reports.reasons.${reason}`)}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      <TextField
        multiline
        control={form.control}
        name="details"
        label={t("reports.details")}
        placeholder={t("reports.detailsPlaceholder")}
        isOptional={field.value !== "other"}
        maxLength={MAX_REPORT_DETAILS_LENGTH}
        style={{ minHeight: 72 }}
      />
    </Sheet>
  );
}

/** Reports any kind of content. Its form exists only while it is open, so list items can mount it. */
export function ReportSheet({
  isOpen,
  ...formProps
}: ReportFormProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <ReportForm {...formProps} /> : null;
}
