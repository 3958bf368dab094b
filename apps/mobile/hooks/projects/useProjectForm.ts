import { createProject, type Project, updateProject, zProjectStatus } from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import {
  categorySchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useCacheProject } from "./projectMutations";

const projectSchema = z.object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH, t("projects.editor.titleRequired")),
  category: categorySchema,
  status: zProjectStatus,
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});

/** Edits `project`, or creates one if it is undefined. */
export function useProjectForm(
  project: Project | undefined,
  onSaved: (project: Project) => void,
): ApiForm<z.input<typeof projectSchema>, z.output<typeof projectSchema>> {
  const cacheProject = useCacheProject();
  return useApiForm({
    schema: projectSchema,
    defaultValues: {
      title: project?.title ?? "",
      category: project?.category ?? null,
      status: project?.status ?? "planning",
      description: project?.description ?? "",
    },
    draftKey: `project:${project?.id ?? "new"}`,
    send: async (body, { client, headers }) =>
      project
        ? updateProject({ client, path: { id: project.id }, body })
        : createProject({ client, headers, body }),
    onSuccess: ({ data: savedProject }) => {
      cacheProject(savedProject);
      onSaved(savedProject);
    },
  });
}
