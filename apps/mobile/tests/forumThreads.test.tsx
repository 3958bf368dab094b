import { deleteAccount } from "@crewgrid/api-client";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { addReply, addThread, hideContent } from "../../../tests/support/community";
import {
  expectToast,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from "./support";

const server = setUpServer();

it("lists a category with its thread count and latest thread", async () => {
  const member = await server.createMember();
  await addThread(member, { category: "exploration" });
  await addThread(member, { category: "exploration", title: "Old seismic" });

  await renderApp(server, { member, path: "/community" });

  expect(await screen.findByRole("button", { name: /^Exploration/ })).toHaveTextContent(
    /Old seismic2 threads/,
  );
});

it("lists a new thread in the category that it was started from", async () => {
  const member = await server.createMember();
  await renderApp(server, { member, path: "/forum/categories/technology" });
  await pressButton("Start a thread");
  await fillField("Title", "ROV latency");
  await fillField("Details", "How much is too much?");
  await pressButton("Post thread");
  await screen.findByText("We’ll notify you when someone replies.");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /ROV latency/ })).toBeOnTheScreen();
});

it("refuses a thread without a title", async () => {
  await renderApp(server, { member: await server.createMember(), path: "/forum/threads/new" });

  await pressButton("Post thread");

  expect(await screen.findByText("Give your thread a title.")).toBeOnTheScreen();
});

it("keeps the draft of a thread when the editor closes", async () => {
  await renderApp(server, { member: await server.createMember(), path: "/community" });
  await pressButton("Start a thread");
  await fillField("Title", "Half written");
  await pressButton("Close");

  await pressButton("Start a thread");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Half written");
});

it("opens a listed thread before its response arrives", async () => {
  const member = await server.createMember();
  const thread = await addThread(member, { category: "downstream", title: "Foaming drum" });
  const { device } = await renderApp(server, { member, path: "/forum/categories/downstream" });
  device.network.holdResponses(`GET /forum/threads/${thread.id}`);

  await pressButton(/Foaming drum/);

  expect(await screen.findByRole("heading", { name: "Foaming drum" })).toBeOnTheScreen();
});

it("finds a thread by a word in one of its replies", async () => {
  const member = await server.createMember();
  await addReply(member, await addThread(member, { title: "Weak pulses" }), "Check the dampener.");
  await addThread(member, { title: "Unrelated" });
  await renderApp(server, { member, path: "/community" });

  await fillField("Search the forum", "dampener");

  expect(await screen.findByText("Weak pulses")).toBeOnTheScreen();
  expect(screen.queryByText("Unrelated")).not.toBeOnTheScreen();
});

it("lets its author edit a thread", async () => {
  const member = await server.createMember();
  await addThread(member, { category: "power_generation", title: "Boiler craks" });
  await renderApp(server, { member, path: "/forum/categories/power_generation" });
  await pressButton(/Boiler craks/);

  await pressButton("Thread options");
  await pressButton("Edit thread");
  await fillField("Title", "Boiler cracks");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Boiler cracks" })).toBeOnTheScreen();
});

it("removes a deleted thread from its category", async () => {
  const member = await server.createMember();
  await addThread(member, { category: "water_utilities", title: "Algal blooms" });
  await renderApp(server, { member, path: "/forum/categories/water_utilities" });
  await pressButton(/Algal blooms/);

  await pressButton("Thread options");
  await pressButton("Delete thread");
  await pressButton("Delete");

  expect(await screen.findByText("No threads yet")).toBeOnTheScreen();
});

it("opens a link in a thread on a press", async () => {
  const member = await server.createMember();
  const thread = await addThread(member, { body: "Read https://guides.example/wind first." });
  await renderApp(server, { member, path: `/forum/threads/${thread.id}` });

  await pressControl("link", "https://guides.example/wind");

  expect(Linking.openURL).toHaveBeenLastCalledWith("https://guides.example/wind");
});

it("lets another member report a thread", async () => {
  const thread = await addThread(await server.createMember());
  const reporter = await server.createMember();
  await renderApp(server, { member: reporter, path: `/forum/threads/${thread.id}` });

  await pressButton("Thread options");
  await pressButton("Report thread");
  await pressControl("radio", "Spam or advertising");
  await pressButton("Send report");

  await expectToast(/A moderator will review your report/);
});

it("shows its author a hidden thread under a banner", async () => {
  const author = await server.createMember();
  const thread = await addThread(author);
  await hideContent(server, { targetType: "thread", targetId: thread.id });

  await renderApp(server, { member: author, path: `/forum/threads/${thread.id}` });

  expect(await screen.findByText("Hidden by a moderator")).toBeOnTheScreen();
});

it("keeps a deleted account's thread, from Deleted member", async () => {
  const author = await server.createMember();
  const thread = await addThread(author);
  await deleteAccount({ client: author.client, body: { password: author.password } });

  await renderApp(server, {
    member: await server.createMember(),
    path: `/forum/threads/${thread.id}`,
  });

  expect(await screen.findByText("Deleted member")).toBeOnTheScreen();
});
