import { createPost, listPosts } from "@crewgrid/api-client";
import { act, screen, waitFor } from "@testing-library/react-native";

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  type TestMember,
} from "./support";

const server = setUpServer();

async function openComposer(path = "/posts/new") {
  const author = await server.createMember();
  return { author, ...(await renderApp(server, { member: author, path })) };
}

async function listOwnPosts({ client, id }: TestMember) {
  return (await listPosts({ client, query: { authorId: id } })).data.items;
}

async function publishPost() {
  await pressButton("Post");
  await screen.findByText("Your post is live");
}

it("shows a new post in the feed", async () => {
  await renderApp(server, { member: await server.createMember() });
  await screen.findByRole("button", { name: "Find people" });

  await pressButton("New post");
  await fillField("Post text", "Last turbine energised this morning.");
  await publishPost();

  expect(await screen.findByText("Last turbine energised this morning.")).toBeOnTheScreen();
});

it("publishes in the chosen category", async () => {
  const { author } = await openComposer();
  await fillField("Post text", "The new desalination train is online.");

  await pressButton(/^Category/);
  await pressControl("radio", "Water utilities");
  await publishPost();

  expect(await listOwnPosts(author)).toMatchObject([{ category: "water_utilities" }]);
});

it("publishes a photo without text", async () => {
  const { author } = await openComposer();

  await pressButton("Add photos");
  await screen.findByRole("button", { name: "Remove Photo 1 of 1" });
  await publishPost();

  expect(await listOwnPosts(author)).toMatchObject([{ text: "", images: [{ width: 1600 }] }]);
});

it("takes at most four photos", async () => {
  const { device } = await openComposer();
  device.selectedPhotoCount = 3;
  await pressButton("Add photos");
  await screen.findByRole("button", { name: "Remove Photo 3 of 3" });

  await pressButton("Add photos");

  expect(await screen.findByRole("button", { name: "4 photos at most" })).toBeDisabled();
  expect(screen.getAllByRole("button", { name: /^Remove Photo/ })).toHaveLength(4);
});

it("refuses an empty post", async () => {
  await openComposer();

  await fillField("Post text", "  \n");
  await pressButton("Post");

  expect(await screen.findByText("Write something or add a photo.")).toBeOnTheScreen();
});

it("names the limit of an overlong post and keeps its text", async () => {
  const text = "a".repeat(3_001);
  await openComposer();

  await fillField("Post text", text);
  await pressButton("Post");

  expect(await screen.findByText("Use at most 3,000 characters.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Post text")).toHaveDisplayValue(text);
});

describe("without photo access", () => {
  async function denyPhotoAccess() {
    const composer = await openComposer();
    composer.device.isPhotoAccessGranted = false;
    await pressButton("Add photos");
    await screen.findByText("Crewgrid can’t see your photos");
    return composer;
  }

  it("links to Settings", async () => {
    await denyPhotoAccess();

    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });

  it("still publishes text", async () => {
    const { author } = await denyPhotoAccess();

    await fillField("Post text", "No picture today.");
    await publishPost();

    expect(await listOwnPosts(author)).toMatchObject([{ text: "No picture today." }]);
  });
});

it("publishes a draft's text and photo after a restart", async () => {
  const { author, restart, waitUntilStored } = await openComposer();
  await fillField("Post text", "Written before the helicopter.");
  await pressButton("Add photos");
  await waitUntilStored("photo.jpeg");

  await restart("/posts/new");
  await publishPost();

  expect(await listOwnPosts(author)).toMatchObject([
    { text: "Written before the helicopter.", imageUrls: [expect.any(String)] },
  ]);
});

it("discards a draft after a confirmation", async () => {
  await openComposer();
  await fillField("Post text", "Second thoughts");

  await pressButton("Discard draft");
  await pressButton("Discard");

  await waitFor(() => expect(screen.getByLabelText("Post text")).toHaveDisplayValue(""));
});

it("starts from the text in its link", async () => {
  await openComposer("/posts/new?text=Worth%20a%20read");

  expect(await screen.findByLabelText("Post text")).toHaveDisplayValue("Worth a read");
});

it("disables Post with the reason when the device goes offline", async () => {
  const { device } = await openComposer();
  await fillField("Post text", "Half written");

  act(() => device.network.setOnline(false));

  expect(await screen.findByText(/send this when you reconnect/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();
});

it("shows an edit on the post at once", async () => {
  const author = await server.createMember();
  const { data: post } = await createPost({
    client: author.client,
    body: { text: "412 days", category: "downstream" },
  });
  await renderApp(server, { member: author, path: `/posts/${post.id}` });

  await pressButton("Post options");
  await pressButton("Edit post");
  await fillField("Post text", "413 days");
  await pressButton("Save");

  expect(await screen.findByText("413 days")).toBeOnTheScreen();
  expect(screen.getByText(/Edited/)).toBeOnTheScreen();
});
