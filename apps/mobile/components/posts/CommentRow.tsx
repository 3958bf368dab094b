import type { Comment } from "@crewgrid/api-client";
import type { ReactElement } from "react";

import { DiscussionRow } from "../discussion/DiscussionRow";
import { CommentMenu } from "./CommentMenu";

export function CommentRow({ comment }: { comment: Comment }): ReactElement {
  return (
    <DiscussionRow
      entry={comment}
      text={comment.text}
      menu={<CommentMenu key={comment.id} comment={comment} />}
    />
  );
}
