import {
  type Client,
  deleteProject,
  getProjectQueryKey,
  joinProject,
  leaveProject,
  type LeaveProjectResponse,
  type Project,
  transferProject,
  zLinkedProject,
  zProject,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { useRecordCache } from "../useRecordCache";

type ProjectMutation = UseMutationResult<unknown, Error, void>;

/** Returns a function that shows a saved project on its screen, in the lists and on its posts. */
export function useCacheProject(): (project: Project) => void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const projectCache = useRecordCache(zProject);
  const linkCache = useRecordCache(zLinkedProject);
  const invalidateQueries = useInvalidateQueries();
  return (project) => {
    const { id, title } = project;
    const queryKey = getProjectQueryKey({ client, path: { id } });
    // A response in flight predates the write.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, project);
    projectCache.updateRecord(id, () => project);
    linkCache.updateRecord(id, () => ({ id, title }));
    invalidateQueries("listProjects");
  };
}

function useMembershipMutation(
  send: (client: Client) => Promise<{ data: LeaveProjectResponse }>,
): ProjectMutation {
  const client = useApiClient();
  const cacheProject = useCacheProject();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: async () => {
      const { data: project } = await send(client);
      if (project) {
        cacheProject(project);
      } else {
        // The member has left a project that they may no longer see.
        invalidateQueries("getProject", "listProjects");
      }
      invalidateQueries("listProjectMembers");
    },
  });
}

export function useJoinProjectMutation(id: string): ProjectMutation {
  return useMembershipMutation((client) => joinProject({ client, path: { id } }));
}

export function useLeaveProjectMutation(id: string): ProjectMutation {
  return useMembershipMutation((client) => leaveProject({ client, path: { id } }));
}

export function useTransferProjectMutation(id: string, newOwnerId: string): ProjectMutation {
  return useMembershipMutation((client) =>
    transferProject({ client, path: { id }, body: { userId: newOwnerId } }),
  );
}

export function useDeleteProjectMutation(id: string, onDeleted: () => void): ProjectMutation {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zProject);
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => deleteProject({ client, path: { id } }),
    onSuccess: () => {
      onDeleted();
      removeRecord(id);
      // Its posts lose their link.
      invalidateQueries("listProjects", "listFeedPosts", "listPosts", "getPost");
    },
  });
}
