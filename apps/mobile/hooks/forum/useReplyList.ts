import { type ForumReply, listRepliesOptions } from "@crewgrid/api-client";
import { useState } from "react";

import { useApiClient } from "../useApiClient";
import { useInsertListItem } from "../useInsertListItem";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";

type ReplyList = {
  repliesQuery: PagedQuery<ForumReply>;
  isNewestFirst: boolean;
  reverseOrder: () => void;
  insertReply: (reply: ForumReply) => void;
};

export function useReplyList(threadId: string): ReplyList {
  const client = useApiClient();
  const insertListItem = useInsertListItem();
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const getOptions = (newestFirst: boolean): ReturnType<typeof listRepliesOptions> =>
    listRepliesOptions({ client, path: { id: threadId }, query: { newestFirst } });
  const repliesQuery = usePagedQuery(getOptions(isNewestFirst));

  function insertReply(reply: ForumReply): void {
    // Unless the last page is loaded, only the newest-first order can show the new reply.
    const newestFirst = isNewestFirst || repliesQuery.hasNextPage;
    insertListItem(getOptions(newestFirst), reply, newestFirst ? "start" : "end");
    setIsNewestFirst(newestFirst);
  }

  return {
    repliesQuery,
    isNewestFirst,
    reverseOrder: () => setIsNewestFirst(!isNewestFirst),
    insertReply,
  };
}
