import { createComment, createPost, deletePost, getPost } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import {
  expectToast,
  FakeDevice,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from "./support";

const POST_TEXT = "Managed pressure drilling cut our lost time by a third.";

const server = setUpServer();

/** The post is outside its author's categories, so each author's feed holds only their own post. */
async function createAuthorWithPost() {
  const author = await server.createMember({ categories: ["exploration"] });
  const { data: post } = await createPost({
    client: author.client,
    body: { text: POST_TEXT, category: "downstream" },
  });
  return { author, post, path: `/posts/${post.id}` };
}

async function openPostAsReader() {
  const { post, path } = await createAuthorWithPost();
  const reader = await server.createMember({ categories: ["exploration"] });
  const app = await renderApp(server, { member: reader, path });
  await screen.findByText("No comments yet");
  return { post, reader, ...app };
}

async function openPostWithOwnComment(text: string) {
  const { author, post, path } = await createAuthorWithPost();
  await createComment({ client: author.client, path: { id: post.id }, body: { text } });
  await renderApp(server, { member: author, path });
  await screen.findByText(text);
}

describe("the feed", () => {
  it("opens a post before its response arrives", async () => {
    const { author, path } = await createAuthorWithPost();
    const { device } = await renderApp(server, { member: author });
    device.network.holdResponses(`GET ${path}`);

    await pressButton("0 comments");
    await screen.findByText("No comments yet");

    expect(screen.getByText(POST_TEXT)).toBeOnTheScreen();
  });

  it("loads on Retry after a failure", async () => {
    const { author } = await createAuthorWithPost();
    const device = new FakeDevice();
    const restoreNetwork = device.network.failRequests("GET /feed");
    await renderApp(server, { member: author, device });
    await screen.findByText("That didn’t load");

    restoreNetwork();
    await pressButton("Retry");

    expect(await screen.findByText(POST_TEXT)).toBeOnTheScreen();
  });

  it("removes a post that its author deletes on the post's screen", async () => {
    const { author } = await createAuthorWithPost();
    await renderApp(server, { member: author });
    await pressButton("0 comments");
    await screen.findByText("No comments yet");

    await pressButton("Post options");
    await pressButton("Delete post");
    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: "Find people" })).toBeOnTheScreen();
  });

  it("counts a comment that was written on the post's screen", async () => {
    const { author } = await createAuthorWithPost();
    await renderApp(server, { member: author });
    await pressButton("0 comments");
    await fillField("Add a comment", "Which choke did you use?");
    await pressButton("Send comment");
    await screen.findByText("Which choke did you use?");

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "1 comment" })).toBeOnTheScreen();
  });
});

describe("likes", () => {
  it("shows a like before the server answers", async () => {
    const { post, device } = await openPostAsReader();
    device.network.holdResponses(`PUT /posts/${post.id}/like`);

    await pressButton("Like, 0 likes");

    expect(await screen.findByRole("button", { name: "Unlike, 1 like" })).toBeOnTheScreen();
  });

  it("stores a like on the server", async () => {
    const { post, reader } = await openPostAsReader();

    await pressButton("Like, 0 likes");

    await waitFor(async () => {
      const { data } = await getPost({ client: reader.client, path: { id: post.id } });
      expect(data).toMatchObject({ liked: true, likeCount: 1 });
    });
  });
});

describe("comments", () => {
  it("clears the input once the comment is sent", async () => {
    await openPostAsReader();

    await fillField("Add a comment", "Which choke did you use?");
    await pressButton("Send comment");
    await screen.findByText("Which choke did you use?");

    await waitFor(() => expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue(""));
  });

  it("lets its author edit a comment", async () => {
    await openPostWithOwnComment("Frist");

    await pressButton("Comment options");
    await pressButton("Edit comment");
    await fillField("Comment", "First");
    await pressButton("Save");

    expect(await screen.findByText("First")).toBeOnTheScreen();
  });

  it("lets its author delete a comment", async () => {
    await openPostWithOwnComment("Wrong post");

    await pressButton("Comment options");
    await pressButton("Delete comment");
    await pressButton("Delete");

    expect(await screen.findByText("No comments yet")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "0 comments" })).toBeOnTheScreen();
  });
});

it("shares the post's link", async () => {
  const { post, device } = await openPostAsReader();

  await pressButton("Share");

  await waitFor(() =>
    expect(device.sharedLinks).toEqual([`https://app.crewgrid.test/posts/${post.id}`]),
  );
});

it("offers no Edit or Delete on another member's post", async () => {
  await openPostAsReader();

  await pressButton("Post options");
  await screen.findByRole("button", { name: "Report post" });

  expect(screen.queryByRole("button", { name: /^(Edit|Delete) post$/ })).not.toBeOnTheScreen();
});

it("explains a link to a deleted post", async () => {
  const { author, post, path } = await createAuthorWithPost();
  await deletePost({ client: author.client, path: { id: post.id } });

  await renderApp(server, { member: author, path });

  expect(await screen.findByText("This isn’t available")).toBeOnTheScreen();
});

describe("reporting", () => {
  async function submitReport(reason: string) {
    await openPostAsReader();
    await pressButton("Post options");
    await pressButton("Report post");
    await pressControl("radio", reason);
    await pressButton("Send report");
  }

  it("thanks the reporter", async () => {
    await submitReport("Fake job or recruitment scam");

    await expectToast("Thanks. A moderator will review your report.");
  });

  it("asks for details when no listed reason applies", async () => {
    await submitReport("Something else");

    expect(await screen.findByText("Tell us what is wrong.")).toBeOnTheScreen();
  });
});
