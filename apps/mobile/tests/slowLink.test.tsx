import { listPosts } from "@crewgrid/api-client";
import { screen } from "@testing-library/react-native";

import { fillField, pressButton, renderApp, setUpServer } from "./support";

const server = setUpServer();

async function openComposer() {
  const member = await server.createMember();
  const { device } = await renderApp(server, { member, path: "/posts/new" });
  await fillField("Post text", "Weather window opens at 06:00");

  async function listOwnPosts() {
    const { data } = await listPosts({ client: member.client, query: { authorId: member.id } });
    return data.items;
  }
  return { network: device.network, listOwnPosts };
}

async function addPhoto() {
  await pressButton("Add photos");
  await screen.findByRole("button", { name: /^Remove/ });
}

it("stores a post once when its response is lost and it is sent again", async () => {
  const { network, listOwnPosts } = await openComposer();
  const restoreResponses = network.loseResponses("POST /posts");
  await pressButton("Post");
  await screen.findByText(/taking too long/);

  restoreResponses();
  await pressButton("Post");

  await screen.findByText("Your post is live");
  expect(await listOwnPosts()).toHaveLength(1);
});

it("does not upload a photo again when only the post failed", async () => {
  const { network } = await openComposer();
  await addPhoto();
  const restoreRequests = network.failRequests("POST /posts");
  await pressButton("Post");
  await screen.findByText(/temporarily unavailable/);

  restoreRequests();
  await pressButton("Post");

  await screen.findByText("Your post is live");
  expect(network.requests.filter((route) => route === "POST /media")).toHaveLength(1);
});

it("retries a failed upload", async () => {
  const { network, listOwnPosts } = await openComposer();
  await addPhoto();
  const restoreRequests = network.failRequests("POST /media");
  await pressButton("Post");
  await screen.findByText(/temporarily unavailable/);

  restoreRequests();
  await pressButton("Post");

  await screen.findByText("Your post is live");
  expect(await listOwnPosts()).toMatchObject([{ imageUrls: [expect.any(String)] }]);
});

it("publishes nothing when the upload is cancelled", async () => {
  const { network, listOwnPosts } = await openComposer();
  await addPhoto();
  const releaseResponses = network.holdResponses("POST /media");
  await pressButton("Post");

  await pressButton("Cancel upload");
  releaseResponses();

  await screen.findByRole("button", { name: "Post", disabled: false });
  expect(await listOwnPosts()).toEqual([]);
});
