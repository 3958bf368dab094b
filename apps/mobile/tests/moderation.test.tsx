import { createFeedback, getPost, suspendMember, updatePost } from "@crewgrid/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  createReportedPost,
  hideContent,
  reportContent,
  REPORTED_TEXT,
} from "../../../tests/support/moderation";
import { fillField, pressButton, pressControl, renderApp, startServer } from "./support";

const QUEUE_PATH = "/moderation/reports";

/** Moderators share the queue, so each test has a server of its own. */
async function startWithReportedPost() {
  const server = await startServer();
  const reported = await createReportedPost(server);
  const openAsModerator = (path = QUEUE_PATH) =>
    renderApp(server, { member: reported.moderator, path });
  return { server, openAsModerator, ...reported };
}

it("shows a post that a moderator hides to its author with a banner, and to no other member", async () => {
  const { server, author, openAsModerator } = await startWithReportedPost();
  const reader = await server.createMember({ categories: ["upstream"] });
  await openAsModerator("/moderation");

  await pressButton(/^Reports/);
  await pressButton("Hide");
  await pressButton("Hide post");
  await screen.findByText("No open reports");

  await renderApp(server, { member: author });
  expect(await screen.findByText(REPORTED_TEXT)).toBeOnTheScreen();
  expect(screen.getByText("Hidden by a moderator")).toBeOnTheScreen();

  await renderApp(server, { member: reader });
  await screen.findByRole("button", { name: "Find people" });
  expect(screen.queryByText(REPORTED_TEXT)).toBeNull();
});

it("drops a hidden post from a cached feed at the next refresh", async () => {
  const { server, reporter, moderator, reportId } = await startWithReportedPost();
  const app = await renderApp(server, { member: reporter });
  await app.waitUntilStored(REPORTED_TEXT);
  await hideContent(moderator, reportId);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  await screen.findByRole("button", { name: "Find people" });
  await waitFor(() =>
    expect([...app.device.storage.entries.values()].join()).not.toContain(REPORTED_TEXT),
  );
});

describe("the Moderation screen", () => {
  it("counts the open reports", async () => {
    const { openAsModerator } = await startWithReportedPost();

    await openAsModerator("/moderation");

    expect(await screen.findByText("1 needs a decision")).toBeOnTheScreen();
  });

  it("refuses a member", async () => {
    const { server, reporter } = await startWithReportedPost();

    await renderApp(server, { member: reporter, path: "/moderation" });

    expect(await screen.findByText("You don’t have access")).toBeOnTheScreen();
  });

  it("leads to members' feedback", async () => {
    const { reporter, openAsModerator } = await startWithReportedPost();
    const body = { kind: "bug", text: "Uploads stall.", appVersion: "1.4.0" } as const;
    await createFeedback({ client: reporter.client, body });
    await openAsModerator("/moderation");

    await pressButton(/^Feedback/);

    expect(await screen.findByText(body.text)).toBeOnTheScreen();
  });

  it("leads to a history of who did what", async () => {
    const { moderator, reportId, openAsModerator } = await startWithReportedPost();
    await hideContent(moderator, reportId);
    await openAsModerator("/moderation");

    await pressButton(/^History/);

    expect(await screen.findByText("Amara Okafor hid a post")).toBeOnTheScreen();
  });
});

describe("the reports queue", () => {
  it("shows each reported version of a post once", async () => {
    const { server, author, post, openAsModerator } = await startWithReportedPost();
    await reportContent(await server.createMember(), "post", post.id);
    await updatePost({ client: author.client, path: { id: post.id }, body: { text: "Pay less" } });
    await reportContent(await server.createMember(), "post", post.id);

    await openAsModerator();

    expect(await screen.findByText("Pay less")).toBeOnTheScreen();
    expect(screen.getAllByText(REPORTED_TEXT)).toHaveLength(1);
  });

  it("moves a dismissed report to Dismissed", async () => {
    const { openAsModerator } = await startWithReportedPost();
    await openAsModerator();

    await pressButton("Dismiss");
    await screen.findByText("No open reports");
    await pressControl("tab", "Dismissed");

    expect(await screen.findByText(REPORTED_TEXT)).toBeOnTheScreen();
  });

  it("makes a hidden post visible again on Undo", async () => {
    const { reporter, moderator, post, reportId, openAsModerator } = await startWithReportedPost();
    await hideContent(moderator, reportId);
    await openAsModerator(`${QUEUE_PATH}?status=actioned`);

    await pressButton("Undo");
    await screen.findByText("Nothing is hidden");

    const { data } = await getPost({ client: reporter.client, path: { id: post.id } });
    expect(data.hidden).toBe(false);
  });

  it("offers no decision on the moderator's own content", async () => {
    const server = await startServer();
    const moderator = await server.createModerator();
    await reportContent(await server.createMember(), "profile", moderator.id);

    await renderApp(server, { member: moderator, path: QUEUE_PATH });

    expect(await screen.findByText(/another moderator must decide/)).toBeOnTheScreen();
    expect(screen.queryByText("Dismiss")).not.toBeOnTheScreen();
  });

  it("disables decisions offline", async () => {
    const { openAsModerator } = await startWithReportedPost();
    const { device } = await openAsModerator();
    await screen.findByText(REPORTED_TEXT);

    device.network.setOnline(false);

    await waitFor(() => expect(screen.getByRole("button", { name: "Dismiss" })).toBeDisabled());
    expect(screen.getByRole("button", { name: "Hide" })).toBeDisabled();
  });
});

describe("suspension", () => {
  it("refuses the author's sign-in with the moderator's reason", async () => {
    const { server, author, openAsModerator } = await startWithReportedPost();
    await openAsModerator();

    await pressButton("Report options");
    await pressButton("Suspend Victor Sterling");
    await fillField("Reason", "Asked applicants for a fee.");
    await pressButton("Suspend member");
    await screen.findByText("Suspended");

    await expect(server.signIn(author)).rejects.toThrow("Asked applicants for a fee.");
  });

  it("ends when the moderator restores the member", async () => {
    const { server, author, moderator, openAsModerator } = await startWithReportedPost();
    const { client } = moderator;
    await suspendMember({ client, path: { userId: author.id }, body: { reason: "Spam" } });
    await openAsModerator("/moderation/suspensions");

    await pressButton("Restore Victor Sterling");
    await pressButton("Restore member");
    await screen.findByText("Nobody is suspended");

    expect((await server.signIn(author)).id).toBe(author.id);
  });
});
