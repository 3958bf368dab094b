import type { ReactElement, ReactNode } from "react";

import { type ThreadFilter, useThreadsQuery } from "../../hooks/forum/threadQueries";
import { PagedList } from "../states/PagedList";
import { NoThreadsState } from "./NoThreadsState";
import { ThreadCard } from "./ThreadCard";

export function ThreadList({
  header,
  ...filter
}: ThreadFilter & { header: ReactNode }): ReactElement {
  const threadsQuery = useThreadsQuery(filter);
  return (
    <PagedList
      query={threadsQuery}
      header={header}
      getKey={(thread) => thread.id}
      renderItem={(thread) => <ThreadCard thread={thread} hasCategoryBadge={!filter.category} />}
      emptyState={<NoThreadsState q={filter.q} />}
    />
  );
}
