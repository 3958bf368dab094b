import type { ReactElement, ReactNode } from "react";

import { type ProjectFilter, useProjectsQuery } from "../../hooks/projects/projectQueries";
import { CardsSkeleton } from "../skeletons/CardsSkeleton";
import { PagedList } from "../states/PagedList";
import { NoProjectsState } from "./NoProjectsState";
import { ProjectCard } from "./ProjectCard";

export function ProjectList({
  header,
  ...filter
}: ProjectFilter & { header?: ReactNode }): ReactElement {
  const projectsQuery = useProjectsQuery(filter);
  return (
    <PagedList
      query={projectsQuery}
      header={header}
      getKey={(project) => project.id}
      renderItem={(project) => <ProjectCard project={project} />}
      skeleton={<CardsSkeleton leading="square" />}
      emptyState={<NoProjectsState {...filter} />}
    />
  );
}
