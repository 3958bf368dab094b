import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { ProjectEditor } from "../../../../../components/projects/ProjectEditor";
import { useProjectQuery } from "../../../../../hooks/projects/projectQueries";

export default function EditProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const projectQuery = useProjectQuery(id);

  return (
    <QueryScreen title={t("projects.detail.menuLabels.edit")} query={projectQuery}>
      {(project) =>
        project.role === "owner" ? (
          <ProjectEditor project={project} />
        ) : (
          <Redirect href={`/projects/${id}`} />
        )
      }
    </QueryScreen>
  );
}
