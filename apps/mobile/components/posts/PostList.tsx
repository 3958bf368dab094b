import type { ReactElement, ReactNode } from "react";

import { type PostFilter, usePostsQuery } from "../../hooks/posts/postQueries";
import { PagedList } from "../states/PagedList";
import { NoPostsState } from "./NoPostsState";
import { PostCard } from "./PostCard";

/** Every post of a member or a project, as a screen's own list, under an optional `header`. */
export function PostList({ header, ...filter }: PostFilter & { header?: ReactNode }): ReactElement {
  const postsQuery = usePostsQuery(filter);
  return (
    <PagedList
      query={postsQuery}
      header={header}
      getKey={(post) => post.id}
      renderItem={(post) => <PostCard post={post} />}
      emptyState={<NoPostsState {...filter} isCompact={Boolean(header)} />}
    />
  );
}
