import {
  type Category,
  getProjectOptions,
  listProjectMembersOptions,
  listProjectsOptions,
  type Project,
  type ProjectMember,
  type ProjectStatus,
  zProject,
} from "@crewgrid/api-client";
import type { UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordQuery } from "../useRecordQuery";

const RECENT_PROJECT_COUNT = 3;
const FIRST_MEMBER_COUNT = 4;

export type ProjectFilter = {
  q?: string;
  category?: Category;
  status?: ProjectStatus;
  memberId?: string;
};

export function useProjectsQuery(filter: ProjectFilter, limit?: number): PagedQuery<Project> {
  return usePagedQuery(
    listProjectsOptions({ client: useApiClient(), query: { ...filter, limit } }),
  );
}

/** The projects that `memberId` joined last. */
export function useRecentProjectsQuery(memberId: string): PagedQuery<Project> {
  return useProjectsQuery({ memberId }, RECENT_PROJECT_COUNT);
}

export function useProjectQuery(id: string): UseQueryResult<Project> {
  return useRecordQuery(getProjectOptions({ client: useApiClient(), path: { id } }), zProject, id);
}

/** `parameters.q` matches the start of a word in a member's name. */
export function useProjectMembersQuery(
  id: string,
  parameters: { q?: string; limit?: number } = {},
): PagedQuery<ProjectMember> {
  return usePagedQuery(
    listProjectMembersOptions({ client: useApiClient(), path: { id }, query: parameters }),
  );
}

/** The members who joined first. */
export function useFirstMembersQuery(id: string): PagedQuery<ProjectMember> {
  return useProjectMembersQuery(id, { limit: FIRST_MEMBER_COUNT });
}
