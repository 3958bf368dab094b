import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../../api/errors";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { ScrollContent } from "../../../../components/layout/ScrollContent";
import { RecentPosts } from "../../../../components/posts/RecentPosts";
import { ProjectFooter } from "../../../../components/projects/ProjectFooter";
import { ProjectHeader } from "../../../../components/projects/ProjectHeader";
import { ProjectMembersCard } from "../../../../components/projects/ProjectMembersCard";
import { ProjectMenu } from "../../../../components/projects/ProjectMenu";
import { CardsSkeleton } from "../../../../components/skeletons/CardsSkeleton";
import { QueryView } from "../../../../components/states/QueryView";
import { useRecentPostsQuery } from "../../../../hooks/posts/postQueries";
import { useFirstMembersQuery, useProjectQuery } from "../../../../hooks/projects/projectQueries";

export default function ProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const projectQuery = useProjectQuery(id);
  // Started here, so that they do not wait for the project's response.
  useFirstMembersQuery(id);
  useRecentPostsQuery({ projectId: id });
  const visibleProject = getAvailableData(projectQuery);

  return (
    <DetailScreen
      title={t("projects.detail.title")}
      actions={visibleProject && <ProjectMenu project={visibleProject} />}
      footer={visibleProject && <ProjectFooter project={visibleProject} />}
    >
      <QueryView query={projectQuery} skeleton={<CardsSkeleton leading="square" />}>
        {(project) => (
          <ScrollContent>
            <ProjectHeader project={project} />
            <ProjectMembersCard project={project} />
            <RecentPosts projectId={id} />
          </ScrollContent>
        )}
      </QueryView>
    </DetailScreen>
  );
}
