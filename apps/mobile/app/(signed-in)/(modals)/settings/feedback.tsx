import { zFeedbackKind } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FEEDBACK_STYLES } from "../../../../components/feedback/feedbackStyles";
import { ChoiceField } from "../../../../components/forms/ChoiceField";
import { DiscardDraftButton } from "../../../../components/forms/DiscardDraftButton";
import { TextField } from "../../../../components/forms/TextField";
import { FormScreen } from "../../../../components/layout/FormScreen";
import { Banner } from "../../../../components/ui/Banner";
import { MAX_FEEDBACK_LENGTH, useFeedbackForm } from "../../../../hooks/feedback/useFeedbackForm";
import { useGoBack } from "../../../../hooks/useGoBack";
import { APP_VERSION } from "../../../../platform/shared/environment";
import { showSuccessToast } from "../../../../utils/toast";

export default function SendFeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/settings");
  const { form, submit, isSubmitting } = useFeedbackForm(() => {
    showSuccessToast(t("settings.feedback.sent"));
    goBack();
  });
  const kind = useWatch({ control: form.control, name: "kind" });
  return (
    <FormScreen
      title={t("settings.feedback.title")}
      actions={<DiscardDraftButton form={form} isSubmitting={isSubmitting} />}
      submitLabel={t("settings.feedback.send")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        label={t("settings.feedback.kind")}
        options={zFeedbackKind.options.map((value) => ({
          value,
          label: t(`settings.feedback.kinds.${value}`),
          icon: FEEDBACK_STYLES[value].icon,
        }))}
      />
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t("settings.feedback.text")}
        placeholder={t(`settings.feedback.placeholders.${kind ?? "none"}`)}
        maxLength={MAX_FEEDBACK_LENGTH}
        style={{ minHeight: 160 }}
      />
      <Banner message={t("settings.feedback.disclosure", { version: APP_VERSION })} />
    </FormScreen>
  );
}
