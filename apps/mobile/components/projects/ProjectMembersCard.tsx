import type { Project } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFirstMembersQuery } from "../../hooks/projects/projectQueries";
import { formatMemberCount } from "../../utils/projects";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { QueryView } from "../states/QueryView";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/RowGroup";
import { ProjectMemberRow } from "./ProjectMemberRow";

/** The owner, who need not have joined first, and then the earliest members. */
export function ProjectMembersCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const membersQuery = useFirstMembersQuery(project.id);
  const seeAllButton = membersQuery.hasNextPage && (
    <Button
      variant="text"
      size="small"
      label={t("common.seeAll")}
      accessibilityLabel={t("projects.members.seeAll")}
      onPress={() => router.push(`/projects/${project.id}/members`)}
    />
  );
  return (
    <QueryView isInline query={membersQuery} skeleton={<RowsSkeleton count={3} />}>
      {({ items }) => (
        <RowGroup title={formatMemberCount(project.memberCount)} action={seeAllButton}>
          <ProjectMemberRow member={project.owner} role="owner" />
          {items
            .filter(({ userId }) => userId !== project.ownerId)
            .map(({ userId, member }) => (
              <ProjectMemberRow key={userId} member={member} role="member" />
            ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
