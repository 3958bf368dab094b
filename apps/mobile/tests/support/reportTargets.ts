import {
  createComment,
  createPost,
  createProject,
  createReply,
  createThread,
  type ReportTargetType,
  listMessages,
} from "@crewgrid/api-client";

import { createEmployer, publishJob } from "../../../../tests/support/hiring";
import type { TestMember, TestServer } from "../../../../tests/support/TestServer";
import { sendMessages, startConversation } from "./chat";

export const TARGET_TEXT = "Pay a fee to apply";

type ReportTargets = {
  author: TestMember;
  reader: TestMember;
  /** Each target's id, and the path of the screen that shows it. */
  targets: Record<ReportTargetType, { id: string; path: string }>;
};

/** Creates an author with content of every type that the reader can report. */
export async function createReportTargets(server: TestServer): Promise<ReportTargets> {
  const reader = await server.createMember();
  const employer = await createEmployer(server);
  const { admin: author, company } = employer;
  const { client } = author;
  const text = TARGET_TEXT;
  const category = "upstream";

  const job = await publishJob(employer);
  const { data: post } = await createPost({ client, body: { text, category } });
  const { data: comment } = await createComment({ client, path: { id: post.id }, body: { text } });
  const { data: thread } = await createThread({
    client,
    body: { title: text, body: text, category },
  });
  const { data: reply } = await createReply({
    client,
    path: { id: thread.id },
    body: { body: text },
  });
  const { data: project } = await createProject({
    client,
    body: { title: text, description: text, category, status: "active" },
  });
  const conversationId = await startConversation(author, reader);
  await sendMessages(server, author, conversationId, [text]);
  const { data: messages } = await listMessages({ client, path: { id: conversationId } });

  return {
    author,
    reader,
    targets: {
      post: { id: post.id, path: `/posts/${post.id}` },
      comment: { id: comment.id, path: `/posts/${post.id}` },
      thread: { id: thread.id, path: `/forum/threads/${thread.id}` },
      reply: { id: reply.id, path: `/forum/threads/${thread.id}` },
      project: { id: project.id, path: `/projects/${project.id}` },
      job: { id: job.id, path: `/jobs/${job.id}` },
      company: { id: company.id, path: `/companies/${company.id}` },
      profile: { id: author.id, path: `/members/${author.id}` },
      message: { id: messages.items[0]!.id, path: `/messages/${conversationId}` },
    },
  };
}
