import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ThreadSource, useThreadForm } from "../../hooks/forum/useThreadForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useReplaceScreen } from "../../hooks/useReplaceScreen";
import { showSuccessToast } from "../../utils/toast";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "../../utils/validation";
import { CategoryField } from "../forms/CategoryField";
import { DiscardDraftButton } from "../forms/DiscardDraftButton";
import { TextField } from "../forms/TextField";
import { FormScreen } from "../layout/FormScreen";

/** Starts a thread, or edits `thread`. */
export function ThreadEditor(source: ThreadSource): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/community");
  const replaceScreen = useReplaceScreen();
  const isEdit = source.thread !== undefined;
  const { form, submit, isSubmitting } = useThreadForm(source, ({ id }) => {
    showSuccessToast(t(isEdit ? "forum.editor.updated" : "forum.editor.published"));
    if (isEdit) goBack();
    else replaceScreen(`/forum/threads/${id}`);
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(isEdit ? "forum.thread.menuLabels.edit" : "forum.editor.newTitle")}
      actions={<DiscardDraftButton form={form} isSubmitting={isSubmitting} isEdit={isEdit} />}
      submitLabel={t(isEdit ? "common.save" : "forum.editor.submit")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <CategoryField control={control} name="category" />
      <TextField
        control={control}
        name="title"
        label={t("forum.editor.title")}
        placeholder={t("forum.editor.titlePlaceholder")}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t("forum.editor.body")}
        placeholder={t("forum.editor.bodyPlaceholder")}
        maxLength={MAX_DESCRIPTION_LENGTH}
        style={{ minHeight: 220 }}
      />
    </FormScreen>
  );
}
