import { createConversation, listMessages } from "@crewgrid/api-client";
import { fireEvent, screen } from "@testing-library/react-native";
import { on, once } from "node:events";
import { useState } from "react";
import type { WebSocket } from "ws";

import type { TestMember, TestServer } from "../../../../tests/support/TestServer";
import { nodeRuntime } from "./nodeRuntime";

// The mock's shared values change identity on each render, which remounts every GiftedChat row.
const reanimated = jest.requireMock("react-native-reanimated");
const createSharedValue = reanimated.useSharedValue;
reanimated.useSharedValue = (value: unknown) => useState(() => createSharedValue(value))[0];

export async function startConversation(
  sender: TestMember,
  recipient: TestMember,
): Promise<string> {
  const body = { recipientId: recipient.id };
  return (await createConversation({ client: sender.client, body })).data.id;
}

/** Sends `texts` on a socket of `sender`, and returns once the server has stored them. */
export async function sendMessages(
  server: TestServer,
  sender: TestMember,
  conversationId: string,
  texts: string[],
): Promise<void> {
  const url = `${server.apiUrl}/ws?token=${sender.accessToken}`;
  const socket: WebSocket = new (nodeRuntime.require("ws").WebSocket)(url);
  await once(socket, "open");
  texts.forEach((text) => socket.send(JSON.stringify({ type: "message", conversationId, text })));

  for await (const [data] of on(socket, "message")) {
    const frame = JSON.parse(data);
    if (frame.type === "error") throw new Error(`The server refused a message: ${data}`);
    if (frame.text === texts.at(-1)) break;
  }
  socket.close();
  await once(socket, "close");
}

/** Returns the texts that the server has stored, newest first. */
export async function listStoredTexts({ client }: TestMember, id: string): Promise<string[]> {
  const { data } = await listMessages({ client, path: { id } });
  return data.items.map(({ text }) => text);
}

/** GiftedChat renders its messages only after a layout event, which jest does not send. */
export async function layOutMessageList(): Promise<void> {
  const layout = { x: 0, y: 0, width: 400, height: 700 };
  fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout } });
}
