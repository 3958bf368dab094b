import type { ReactElement } from "react";

import { type PostFilter, usePostsQuery } from "../../hooks/posts/postQueries";
import { PagedList } from "../states/PagedList";
import { NoPostsState } from "./NoPostsState";
import { PostCard } from "./PostCard";

/** Every post of a member or a project. */
export function PostList(filter: PostFilter): ReactElement {
  const postsQuery = usePostsQuery(filter);
  return (
    <PagedList
      query={postsQuery}
      getKey={(post) => post.id}
      renderItem={(post) => <PostCard post={post} />}
      emptyState={<NoPostsState {...filter} />}
    />
  );
}
