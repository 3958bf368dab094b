import {
  deletePost,
  getPostOptions,
  likePost,
  listFeedPostsOptions,
  listPostsOptions,
  type Post,
  unlikePost,
  zPost,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";
import { useRecordQuery } from "../useRecordQuery";
import { useToggleMutation } from "../useToggleMutation";

const RECENT_POST_COUNT = 3;

export type PostFilter = { authorId?: string; projectId?: string };

export function useFeedQuery(): PagedQuery<Post> {
  return usePagedQuery(listFeedPostsOptions({ client: useApiClient() }));
}

export function usePostsQuery(filter: PostFilter, limit?: number): PagedQuery<Post> {
  return usePagedQuery(listPostsOptions({ client: useApiClient(), query: { ...filter, limit } }));
}

/** A screen that shows `RecentPosts` also calls this itself, so that its requests run in parallel. */
export function useRecentPostsQuery(filter: PostFilter): PagedQuery<Post> {
  return usePostsQuery(filter, RECENT_POST_COUNT);
}

export function usePostQuery(id: string): UseQueryResult<Post> {
  return useRecordQuery(getPostOptions({ client: useApiClient(), path: { id } }), zPost, id);
}

export function useLikeMutation(id: string): UseMutationResult<unknown, Error, boolean> {
  const client = useApiClient();
  const { updateRecord } = useRecordCache(zPost);
  return useToggleMutation({
    scopeId: `like:${id}`,
    send: (liked) => (liked ? likePost : unlikePost)({ client, path: { id } }),
    updateCache: (liked) =>
      updateRecord(id, (post) => ({
        ...post,
        liked,
        likeCount: post.likeCount - Number(post.liked) + Number(liked),
      })),
  });
}

export function useDeletePostMutation(
  id: string,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const { removeRecord } = useRecordCache(zPost);
  return useMutation({
    mutationFn: () => deletePost({ client, path: { id } }),
    onSuccess: () => {
      onDeleted();
      removeRecord(id);
    },
  });
}
