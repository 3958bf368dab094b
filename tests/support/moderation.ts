import {
  createPost,
  createReport,
  hideReportedContent,
  type Post,
  type ReportTargetType,
} from "@crewgrid/api-client";

import type { TestMember, TestServer } from "./TestServer";

export const REPORTED_TEXT = "Send a $350 visa fee to secure your place.";
export const REPORT_REASON = "Fake job or recruitment scam";

type ReportedPost = {
  author: TestMember;
  reporter: TestMember;
  moderator: TestMember;
  post: Post;
  reportId: string;
};

/** Returns the report's id. */
export async function reportContent(
  { client }: TestMember,
  targetType: ReportTargetType,
  targetId: string,
): Promise<string> {
  const body = { targetType, targetId, reason: REPORT_REASON };
  return (await createReport({ client, body })).data.id;
}

export async function hideContent({ client }: TestMember, reportId: string): Promise<void> {
  await hideReportedContent({ client, path: { id: reportId } });
}

export async function createReportedPost(server: TestServer): Promise<ReportedPost> {
  const author = await server.createMember({ name: "Victor Sterling" });
  const reporter = await server.createMember({ categories: ["upstream"] });
  const moderator = await server.createModerator({ name: "Amara Okafor" });
  const { data: post } = await createPost({
    client: author.client,
    body: { text: REPORTED_TEXT, category: "upstream" },
  });
  const reportId = await reportContent(reporter, "post", post.id);
  return { author, reporter, moderator, post, reportId };
}
