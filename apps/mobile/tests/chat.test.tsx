import { getUnreadCounts, revokeOtherSessions, updateProfile } from "@crewgrid/api-client";
import { focusManager } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  type TestMember,
} from "./support";
import {
  layOutMessageList,
  listStoredTexts,
  sendMessages,
  startConversation,
} from "./support/chat";

const server = setUpServer();

afterEach(() => focusManager.setFocused(undefined));

/** A conversation in which `peer` has sent "Hello" to `member`. */
async function createChat() {
  const member = await server.createMember();
  const peer = await server.createMember({ name: "Callum Reid" });
  const id = await startConversation(peer, member);
  const sendAsPeer = (...texts: string[]) => sendMessages(server, peer, id, texts);
  await sendAsPeer("Hello");
  return { member, peer, id, path: `/messages/${id}`, sendAsPeer };
}

async function expectNoUnreadMessages({ client }: TestMember) {
  await waitFor(async () => expect((await getUnreadCounts({ client })).data.messages).toBe(0));
}

async function openChat() {
  const chat = await createChat();
  const app = await renderApp(server, chat);
  await layOutMessageList();
  await expectNoUnreadMessages(chat.member);
  return { ...chat, app };
}

async function sendText(text: string) {
  await fillField("Message", text);
  await pressButton("Send");
}

/** Oldest first. The list mounts only the rows near its viewport, so this reads its data. */
function listThreadTexts(): string[] {
  const items: { text: string }[] = screen.UNSAFE_getByType(FlatList).props.data;
  return items.map(({ text }) => text).reverse();
}

function setMessagePrivacy({ client }: TestMember, messagePrivacy: "everyone" | "connections") {
  return updateProfile({ client, body: { messagePrivacy } });
}

it("lists an accepted connection for both members, and lets the requester send a message", async () => {
  const requester = await server.createMember({ name: "Eilidh Munro" });
  const addressee = await server.createMember({ name: "Callum Reid" });
  await setMessagePrivacy(addressee, "connections");

  await renderApp(server, { member: requester, path: `/members/${addressee.id}` });
  await pressButton("Connect with Callum Reid");
  await screen.findByText("Request sent to Callum Reid");
  expect(screen.getByRole("button", { name: "Message Callum Reid" })).toBeDisabled();

  await renderApp(server, { member: addressee, path: "/connections?tab=requests" });
  await pressButton("Accept Eilidh Munro’s request");
  await screen.findByText("You’re now connected with Eilidh Munro");
  await pressControl("tab", "Connections");
  expect(await screen.findByRole("button", { name: "Message Eilidh Munro" })).toBeOnTheScreen();

  await renderApp(server, { member: requester, path: "/connections?tab=connections" });
  await pressButton("Message Callum Reid");
  await sendText("Thanks for connecting");
  await layOutMessageList();

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  const conversationId = await startConversation(addressee, requester);
  expect(await listStoredTexts(addressee, conversationId)).toEqual(["Thanks for connecting"]);
});

describe("conversation list", () => {
  it("updates the header's unread count when a message arrives", async () => {
    const { member, sendAsPeer } = await createChat();
    await renderApp(server, { member });
    await screen.findByRole("button", { name: "Messages, 1 unread" });

    await sendAsPeer("Are you there?");

    expect(await screen.findByRole("button", { name: "Messages, 2 unread" })).toBeOnTheScreen();
  });

  it("adds a new conversation with its preview and unread count", async () => {
    const [member, peer] = [
      await server.createMember(),
      await server.createMember({ name: "Jian Wu" }),
    ];
    await renderApp(server, { member, path: "/messages" });
    await screen.findByText("No conversations yet");

    await sendMessages(server, peer, await startConversation(peer, member), ["One", "Two"]);

    const name = "Conversation with Jian Wu, 2 unread messages, just now, Two";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("previews a message that the server has not acknowledged", async () => {
    const { peer: sender } = await createChat();
    const { device } = await renderApp(server, { member: sender, path: "/messages" });
    await pressButton(/You: Hello$/);
    await sendText("On my way");
    device.network.setOnline(false);

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: /Sending: On my way/ })).toBeOnTheScreen();
  });

  it("starts a conversation with a member found by name", async () => {
    await server.createMember({ name: "Zofia Kowal" });
    await renderApp(server, { member: await server.createMember(), path: "/messages" });

    await pressButton("New message");
    await fillField("Search people", "zofia");
    await pressButton(/Zofia Kowal/);

    expect(await screen.findByText("Say hello to Zofia Kowal.")).toBeOnTheScreen();
  });
});

describe("thread", () => {
  it("shows an arriving message", async () => {
    const { sendAsPeer } = await openChat();

    await sendAsPeer("Flight is at 06:15");

    expect(await screen.findByText("Flight is at 06:15")).toBeOnTheScreen();
  });

  it("marks an arriving message as read", async () => {
    const { member, sendAsPeer } = await openChat();

    await sendAsPeer("Flight is at 06:15");

    await expectNoUnreadMessages(member);
  });

  it("keeps the composer when the request for a listed conversation fails", async () => {
    const { member, id } = await createChat();
    const { device } = await renderApp(server, { member, path: "/messages" });
    device.network.failRequests(`GET /conversations/${id}`);

    await pressButton(/^Conversation with Callum Reid/);
    await screen.findByText(/^Couldn’t refresh/);

    expect(screen.getByLabelText("Message")).toBeOnTheScreen();
  });

  it("sends a photo after its first upload failed", async () => {
    const { app } = await openChat();
    const restoreUploads = app.device.network.failRequests("POST /media");
    await pressButton("Add a photo");
    await pressButton("Send");
    await screen.findByText("Not sent. Tap Send to retry.");

    restoreUploads();
    await pressButton("Send");

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^You, .*: Photo$/)).toBeOnTheScreen();
  });

  it("loads earlier messages on request", async () => {
    const chat = await createChat();
    await chat.sendAsPeer(...Array.from({ length: 30 }, (_, index) => `Update ${index}`));
    await renderApp(server, chat);
    await layOutMessageList();

    await pressButton("Show earlier messages");

    await waitFor(() => expect(listThreadTexts()[0]).toBe("Hello"));
  });

  it("keeps the draft across a restart", async () => {
    const { app } = await openChat();
    await fillField("Message", "See you at the heliport");
    await app.waitUntilStored("See you at the heliport");

    await app.restart("/messages");
    await pressButton(/Draft: See you at the heliport/);

    expect(await screen.findByDisplayValue("See you at the heliport")).toBeOnTheScreen();
  });

  it("disables Send past 4,000 characters", async () => {
    await openChat();

    await fillField("Message", "a".repeat(4_001));

    expect(screen.getByText("Shorten this message to send it.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("sends a refused message again on Retry", async () => {
    const { peer, id } = await openChat();
    await setMessagePrivacy(peer, "connections");
    await sendText("Any news?");
    await screen.findByText("Not sent. This member is not accepting messages from you.");

    await setMessagePrivacy(peer, "everyone");
    await pressButton("Retry");

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(await listStoredTexts(peer, id)).toEqual(["Any news?", "Hello"]);
  });

  it("tells a connections-only member that a stranger cannot reply", async () => {
    const chat = await createChat();
    await setMessagePrivacy(chat.member, "connections");

    await renderApp(server, chat);

    expect(await screen.findByText(/Callum Reid can’t reply until you connect/)).toBeOnTheScreen();
  });

  it("opens the report sheet from a long press on a received message", async () => {
    await openChat();

    fireEvent(await screen.findByText("Hello"), "longPress");
    await pressButton("Report message");

    expect(await screen.findByRole("button", { name: "Send report" })).toBeOnTheScreen();
  });
});

describe("connection", () => {
  it("disables Send while the socket reconnects", async () => {
    const { app } = await openChat();
    await fillField("Message", "Still there?");

    app.device.network.dropSockets();

    await screen.findByText("Reconnecting");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("sends a message after the socket has reconnected", async () => {
    const { app } = await openChat();
    app.device.network.dropSockets();
    await screen.findByText("Reconnecting");

    await sendText("Still there?");

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  it("shows 120 messages that were sent while it was offline, once and in order", async () => {
    const { app, sendAsPeer } = await openChat();
    const texts = Array.from({ length: 120 }, (_, index) => `Update ${index}`);
    app.device.network.setOnline(false);
    await sendAsPeer(...texts);

    app.device.network.setOnline(true);

    await waitFor(() => expect(listThreadTexts()).toEqual(["Hello", ...texts]));
  });

  it("stores a message once when the connection is lost before its acknowledgement", async () => {
    const { app, peer, id, path } = await openChat();
    await sendText("On my way");
    app.device.network.setOnline(false);
    await screen.findByText("Sending…");
    await app.restart(path);

    app.device.network.setOnline(true);
    await layOutMessageList();

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(await listStoredTexts(peer, id)).toEqual(["On my way", "Hello"]);
  });

  it("shows a recent chat after an offline start", async () => {
    const { app, path } = await openChat();
    await app.waitUntilStored("firstSequence");
    await app.waitUntilStored("peerCanSend");
    app.device.network.setOnline(false);

    await app.restart(path);
    await layOutMessageList();

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
  });

  it("shows a message that was sent while the app was in the background", async () => {
    const { sendAsPeer } = await openChat();
    focusManager.setFocused(false);
    await screen.findByText("Reconnecting");
    await sendAsPeer("Call me");

    focusManager.setFocused(true);

    expect(await screen.findByText("Call me")).toBeOnTheScreen();
  });

  it("signs out when another device revokes the session", async () => {
    const { member } = await openChat();

    await revokeOtherSessions({ client: (await server.signIn(member)).client });

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  });
});
