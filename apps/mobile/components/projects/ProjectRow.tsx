import type { Project } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CATEGORY_STYLES } from "../../utils/categories";
import { formatMemberCount } from "../../utils/projects";
import { joinDetails } from "../../utils/text";
import { ListRow } from "../ui/ListRow";

type ProjectRowProps = {
  project: Project;
  /** The member whose projects are listed. The row says if they own this one. */
  memberId: string;
  onPress: () => void;
};

export function ProjectRow({ project, memberId, onPress }: ProjectRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...CATEGORY_STYLES[project.category]}
      title={project.title}
      subtitle={joinDetails(
        project.hidden && t("states.hidden.title"),
        project.ownerId === memberId && t("projects.roles.owner"),
        t(`projects.statuses.${project.status}`),
        formatMemberCount(project.memberCount),
      )}
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
