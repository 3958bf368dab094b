import {
  createProject,
  createReply,
  createReport,
  type CreateReportRequest,
  createThread,
  type ForumReply,
  type ForumThread,
  hideReportedContent,
  joinProject,
  type Project,
  type ProjectContent,
  type ThreadContent,
} from "@crewgrid/api-client";

import type { TestMember, TestServer } from "./TestServer";

export async function addThread(
  { client }: TestMember,
  overrides: Partial<ThreadContent> = {},
): Promise<ForumThread> {
  const defaults = {
    category: "upstream",
    title: "Rotation advice",
    body: "Which pattern?",
  } as const;
  return (await createThread({ client, body: { ...defaults, ...overrides } })).data;
}

export async function addReply(
  { client }: TestMember,
  { id }: ForumThread,
  body: string,
): Promise<ForumReply> {
  return (await createReply({ client, path: { id }, body: { body } })).data;
}

/** Adds "Reply 1" to "Reply `count`", in order. */
export async function addNumberedReplies(
  author: TestMember,
  thread: ForumThread,
  count: number,
): Promise<void> {
  for (let number = 1; number <= count; number += 1) {
    await addReply(author, thread, `Reply ${number}`);
  }
}

export async function addProject(
  { client }: TestMember,
  overrides: Partial<ProjectContent> = {},
): Promise<Project> {
  const defaults = {
    title: "Blade repair guide",
    description: "",
    category: "upstream",
    status: "active",
  } as const;
  return (await createProject({ client, body: { ...defaults, ...overrides } })).data;
}

export async function addProjectMember(
  server: TestServer,
  { id }: Project,
  name: string,
): Promise<TestMember> {
  const member = await server.createMember({ name });
  await joinProject({ client: member.client, path: { id } });
  return member;
}

export async function hideContent(
  server: TestServer,
  target: Omit<CreateReportRequest, "reason">,
): Promise<void> {
  const { client } = await server.createModerator();
  const { data: report } = await createReport({ client, body: { ...target, reason: "Spam" } });
  await hideReportedContent({ client, path: { id: report.id } });
}
