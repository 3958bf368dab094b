import { blockMember, createPost, getProfile } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl, renderApp, setUpServer } from "./support";

const server = setUpServer();

it("removes a blocked member's posts from the feed", async () => {
  const [blocker, author] = [await server.createMember(), await server.createMember()];
  await createPost({ client: author.client, body: { text: "Easy money", category: "upstream" } });
  const app = await renderApp(server, { member: blocker });
  await screen.findByText("Easy money");
  app.openLink(`/members/${author.id}`);
  await screen.findByRole("button", { name: `Follow ${author.name}` });

  await pressButton("More options");
  await pressButton(`Block ${author.name}`);
  await screen.findByText(`Block ${author.name}?`);
  await pressButton("Block");

  expect(await screen.findByRole("button", { name: "Find people" })).toBeOnTheScreen();
});

it("unblocks a member from the blocked list", async () => {
  const blocker = await server.createMember();
  const blocked = await server.createMember({ name: "Dale Hutchins" });
  await blockMember({ client: blocker.client, path: { userId: blocked.id } });
  await renderApp(server, { member: blocker, path: "/settings/blocked" });

  await pressButton("Unblock Dale Hutchins");

  expect(await screen.findByText("You haven’t blocked anyone")).toBeOnTheScreen();
});

it("stops messages from strangers when Connections only is chosen in Settings", async () => {
  const [member, stranger] = [await server.createMember(), await server.createMember()];
  await renderApp(server, { member, path: "/settings" });

  await pressControl("radio", "Connections only");

  await waitFor(async () => {
    const { data } = await getProfile({ client: stranger.client, path: { userId: member.id } });
    expect(data.relationship.canMessage).toBe(false);
  });
  expect(screen.getByRole("radio", { name: "Connections only" })).toBeChecked();
});
