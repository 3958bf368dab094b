import type { Project } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useProjectForm } from "../../hooks/projects/useProjectForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useReplaceScreen } from "../../hooks/useReplaceScreen";
import { PROJECT_STATUS_OPTIONS } from "../../utils/projects";
import { showSuccessToast } from "../../utils/toast";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "../../utils/validation";
import { CategoryField } from "../forms/CategoryField";
import { ChoiceField } from "../forms/ChoiceField";
import { DiscardDraftButton } from "../forms/DiscardDraftButton";
import { TextField } from "../forms/TextField";
import { FormScreen } from "../layout/FormScreen";

/** Creates a project, or edits `project`. */
export function ProjectEditor({ project }: { project?: Project }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/community?tab=projects");
  const replaceScreen = useReplaceScreen();
  const isEdit = project !== undefined;
  const { form, submit, isSubmitting } = useProjectForm(project, ({ id }) => {
    showSuccessToast(t(isEdit ? "projects.editor.updated" : "projects.editor.created"));
    if (isEdit) goBack();
    else replaceScreen(`/projects/${id}`);
  });
  const { control } = form;
  const status = useWatch({ control, name: "status" });

  return (
    <FormScreen
      title={t(isEdit ? "projects.detail.menuLabels.edit" : "projects.editor.newTitle")}
      actions={<DiscardDraftButton form={form} isSubmitting={isSubmitting} isEdit={isEdit} />}
      submitLabel={t(isEdit ? "common.save" : "projects.editor.submit")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <TextField
        control={control}
        name="title"
        label={t("projects.editor.title")}
        placeholder={t("projects.editor.titlePlaceholder")}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      <CategoryField control={control} name="category" />
      <ChoiceField
        control={control}
        name="status"
        label={t("projects.status")}
        hint={status === "completed" ? t("projects.editor.completedHint") : undefined}
        options={PROJECT_STATUS_OPTIONS}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t("projects.editor.description")}
        placeholder={t("projects.editor.descriptionPlaceholder")}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </FormScreen>
  );
}
