import { createPost, listConnections, updateProfile } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { format } from "date-fns/format";

import { connectMembers, createDeclinedRequest, sendRequest } from "../../../tests/support/network";
import { pressButton, renderApp, setUpServer } from "./support";

const server = setUpServer();

async function createPair() {
  return {
    viewer: await server.createMember(),
    member: await server.createMember({ name: "Callum Reid" }),
  };
}

function openProfile({ viewer, member }: Awaited<ReturnType<typeof createPair>>) {
  return renderApp(server, { member: viewer, path: `/members/${member.id}` });
}

function findButton(name: string) {
  return screen.findByRole("button", { name });
}

it("disables Message and shows Connect for a stranger who accepts only connections", async () => {
  const pair = await createPair();
  await updateProfile({ client: pair.member.client, body: { messagePrivacy: "connections" } });

  await openProfile(pair);

  expect(await findButton("Message Callum Reid")).toBeDisabled();
  expect(await findButton("Connect with Callum Reid")).toBeEnabled();
});

it("blocks a new request on the day of a decline, with the date to try again", async () => {
  const pair = await createPair();
  const declinedAt = await createDeclinedRequest(pair.viewer, pair.member);
  const expectedDate = format(addHours(declinedAt, 30 * 24), "d MMM yyyy");

  await openProfile(pair);

  expect(await findButton("Connect with Callum Reid")).toBeDisabled();
  expect(screen.getByText(new RegExp(`Try again after ${expectedDate}`))).toBeOnTheScreen();
});

it("shows the cooldown when the decline happened after the profile loaded", async () => {
  const pair = await createPair();
  await openProfile(pair);
  const connectButton = await findButton("Connect with Callum Reid");
  await createDeclinedRequest(pair.viewer, pair.member);

  await pressButton("Connect with Callum Reid");

  expect(await screen.findByText(/wasn’t accepted. Try again after/)).toBeOnTheScreen();
  expect(connectButton).toBeDisabled();
});

it("shows Pending after Connect", async () => {
  await openProfile(await createPair());

  await pressButton("Connect with Callum Reid");

  expect(await findButton("Pending request to Callum Reid")).toBeOnTheScreen();
});

it("enables Message once a connections-only member's request is accepted", async () => {
  const pair = await createPair();
  await updateProfile({ client: pair.member.client, body: { messagePrivacy: "connections" } });
  await sendRequest(pair.member, pair.viewer);
  await openProfile(pair);

  await pressButton("Accept Callum Reid’s request");

  await findButton("Connected with Callum Reid");
  expect(await findButton("Message Callum Reid")).toBeEnabled();
});

it("removes a connection after a confirmation", async () => {
  const pair = await createPair();
  await connectMembers(pair.viewer, pair.member);
  await openProfile(pair);

  await pressButton("Connected with Callum Reid");
  await pressButton("Remove connection");

  await findButton("Connect with Callum Reid");
  expect((await listConnections({ client: pair.member.client })).data.items).toEqual([]);
});

it("shows Following before the server responds", async () => {
  const pair = await createPair();
  const app = await openProfile(pair);
  app.device.network.holdResponses(`PUT /profiles/${pair.member.id}/follow`);

  await pressButton("Follow Callum Reid");

  expect(await findButton("Following Callum Reid")).toBeOnTheScreen();
});

it("returns to Follow when the server fails", async () => {
  const pair = await createPair();
  const { network } = (await openProfile(pair)).device;
  const route = `PUT /profiles/${pair.member.id}/follow`;
  network.failRequests(route);

  await pressButton("Follow Callum Reid");

  await waitFor(() => expect(network.requests).toContain(route));
  expect(await findButton("Follow Callum Reid")).toBeOnTheScreen();
});

it("adds a followed member's posts from another category to the feed", async () => {
  const { viewer, member } = await createPair();
  const body = { text: "Membranes replaced", category: "water_utilities" } as const;
  await createPost({ client: member.client, body });
  const app = await renderApp(server, { member: viewer });
  await findButton("Find people");
  app.openLink(`/members/${member.id}`);

  await pressButton("Follow Callum Reid");
  await pressButton("Back");

  expect(await screen.findByText(body.text)).toBeOnTheScreen();
});

it("disables Connect and Follow offline", async () => {
  const app = await openProfile(await createPair());
  await findButton("Connect with Callum Reid");

  app.device.network.setOnline(false);

  await screen.findByText("You’re offline. Reconnect to do this.");
  expect(await findButton("Connect with Callum Reid")).toBeDisabled();
  expect(await findButton("Follow Callum Reid")).toBeDisabled();
});

it("opens the list of mutual connections", async () => {
  const pair = await createPair();
  const mutual = await server.createMember({ name: "Ingrid Haugen" });
  await connectMembers(pair.viewer, mutual);
  await connectMembers(pair.member, mutual);
  await openProfile(pair);

  await pressButton(/1 mutual connection/);

  expect(await findButton("Message Ingrid Haugen")).toBeOnTheScreen();
});
