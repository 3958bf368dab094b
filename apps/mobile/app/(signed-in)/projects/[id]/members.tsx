import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { NoMembersState } from "../../../../components/projects/NoMembersState";
import { ProjectMemberRow } from "../../../../components/projects/ProjectMemberRow";
import { PagedList } from "../../../../components/states/PagedList";
import { useProjectMembersQuery } from "../../../../hooks/projects/projectQueries";

export default function ProjectMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const membersQuery = useProjectMembersQuery(id);
  return (
    <DetailScreen title={t("projects.members.title")}>
      <PagedList
        query={membersQuery}
        variant="rows"
        getKey={({ userId }) => userId}
        renderItem={({ member, role }) => <ProjectMemberRow member={member} role={role} />}
        emptyState={<NoMembersState projectId={id} />}
      />
    </DetailScreen>
  );
}
