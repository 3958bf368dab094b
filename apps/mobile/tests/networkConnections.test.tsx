import { followCompany, followMember, getProfile, withdrawConnection } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { createEmployer } from "../../../tests/support/hiring";
import { connectMembers, sendRequest } from "../../../tests/support/network";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const server = setUpServer();

async function createPendingRequest() {
  const requester = await server.createMember({ name: "Rory Gallagher" });
  const addressee = await server.createMember({ name: "Eilidh Munro" });
  return { requester, addressee, id: await sendRequest(requester, addressee) };
}

it("opens pending requests from the Search tab", async () => {
  const { addressee } = await createPendingRequest();
  await renderApp(server, { member: addressee, path: "/search" });

  await pressButton(/1 request is waiting for you/);

  expect(await screen.findByRole("button", { name: /Decline Rory/ })).toBeOnTheScreen();
});

it("moves an accepted request to the list of connections", async () => {
  const { addressee } = await createPendingRequest();
  await renderApp(server, { member: addressee, path: "/connections" });

  await pressButton("Accept Rory Gallagher’s request");
  await screen.findByText("No requests waiting");
  await pressControl("tab", "Connections");

  expect(await screen.findByText("Rory Gallagher")).toBeOnTheScreen();
});

it("starts the requester's cooldown on Decline", async () => {
  const { requester, addressee } = await createPendingRequest();
  await renderApp(server, { member: addressee, path: "/connections" });

  await pressButton("Decline Rory Gallagher’s request");

  await screen.findByText("No requests waiting");
  const { data } = await getProfile({ client: requester.client, path: { userId: addressee.id } });
  expect(data.relationship.retryAt).not.toBeNull();
});

it("withdraws a sent request", async () => {
  const { requester } = await createPendingRequest();
  await renderApp(server, { member: requester, path: "/connections" });
  await pressControl("radio", "Sent");

  await pressButton("Withdraw your request to Eilidh Munro");
  await pressButton("Withdraw request");

  expect(await screen.findByText("No unanswered requests")).toBeOnTheScreen();
});

it("explains and removes a request that was withdrawn after the list loaded", async () => {
  const { requester, addressee, id } = await createPendingRequest();
  await renderApp(server, { member: addressee, path: "/connections" });
  await screen.findByText("Rory Gallagher");
  await withdrawConnection({ client: requester.client, path: { id } });

  await pressButton("Accept Rory Gallagher’s request");

  expect(await screen.findByText(/no longer waiting for an answer/)).toBeOnTheScreen();
  expect(await screen.findByText("No requests waiting")).toBeOnTheScreen();
});

it("filters connections while typing", async () => {
  const member = await server.createMember();
  await connectMembers(member, await server.createMember({ name: "Henrik Sæther" }));
  await connectMembers(member, await server.createMember({ name: "Owen Bevan" }));
  await renderApp(server, { member, path: "/connections?tab=connections" });
  await screen.findByText("Owen Bevan");

  await fillField("Search your connections", "saeth");

  await waitFor(() => expect(screen.queryByText("Owen Bevan")).not.toBeOnTheScreen());
  expect(screen.getByText("Henrik Sæther")).toBeOnTheScreen();
});

it("follows a follower back", async () => {
  const member = await server.createMember();
  const follower = await server.createMember({ name: "Luc Fabre" });
  await followMember({ client: follower.client, path: { userId: member.id } });
  await renderApp(server, { member, path: "/connections?tab=followers" });

  await pressButton("Follow Luc Fabre");
  await pressControl("tab", "Following");

  await screen.findByRole("radio", { name: "People" });
  expect(await screen.findByText("Luc Fabre")).toBeOnTheScreen();
});

it("keeps an unfollowed company in the open list, with Follow", async () => {
  const member = await server.createMember();
  const { id } = (await createEmployer(server, "Nordhav Wind")).company;
  await followCompany({ client: member.client, path: { id } });
  await renderApp(server, { member, path: "/connections?tab=following" });
  await pressControl("radio", "Companies");

  await pressButton("Following Nordhav Wind");

  expect(await screen.findByRole("button", { name: "Follow Nordhav Wind" })).toBeOnTheScreen();
});

it("leads from an empty list to the Search tab", async () => {
  const app = await renderApp(server, { member: await server.createMember(), path: "/profile" });
  await screen.findByRole("button", { name: "Career Passport" });
  app.openLink("/connections?tab=following");
  await pressControl("radio", "Companies");

  await pressButton("Find companies");

  expect(await screen.findByRole("tab", { name: "Companies" })).toBeSelected();
});
