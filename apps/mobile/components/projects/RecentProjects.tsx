import { router } from "expo-router";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRecentProjectsQuery } from "../../hooks/projects/projectQueries";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { openTab } from "../../utils/openTab";
import { QueryView } from "../states/QueryView";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { ProjectRow } from "./ProjectRow";

/** A profile's projects. Only the profile's owner sees an empty section. */
export function RecentProjects({ memberId }: { memberId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOwnProfile = useCurrentUser().id === memberId;
  const projectsQuery = useRecentProjectsQuery(memberId);
  // Many profiles have no projects, so a skeleton would often disappear and shift the layout.
  if (projectsQuery.isPending) return null;

  const seeAllButton = projectsQuery.hasNextPage && (
    <Button
      variant="text"
      size="small"
      label={t("common.seeAll")}
      accessibilityLabel={t("projects.list.seeAll")}
      onPress={() => router.push({ pathname: "/projects", params: { memberId } })}
    />
  );
  return (
    <QueryView isInline query={projectsQuery}>
      {({ items }) =>
        (items.length > 0 || isOwnProfile) && (
          <RowGroup title={t("projects.title")} action={seeAllButton}>
            {items.map((project) => (
              <ProjectRow
                key={project.id}
                project={project}
                memberId={memberId}
                onPress={() => router.push(`/projects/${project.id}`)}
              />
            ))}
            {items.length === 0 && (
              <ListRow
                icon={FolderKanban}
                title={t("projects.list.find")}
                subtitle={t("projects.list.emptyOwnMessage")}
                onPress={() => openTab("/community?tab=projects")}
              />
            )}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
