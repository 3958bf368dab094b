import { setThreadAnswer } from "@crewgrid/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addNumberedReplies, addReply, addThread } from "../../../tests/support/community";
import { fillField, pressButton, renderApp, setUpServer } from "./support";

const server = setUpServer();

/** Opens a thread as the member who wrote it and its replies. */
async function openThreadWithReplies(replyCount: number) {
  const author = await server.createMember();
  const thread = await addThread(author);
  await addNumberedReplies(author, thread, replyCount);
  const app = await renderApp(server, { member: author, path: `/forum/threads/${thread.id}` });
  await screen.findByText("Reply 1");
  return app;
}

async function createAnsweredThread() {
  const author = await server.createMember();
  const replier = await server.createMember({ name: "Tunde Adeyemi" });
  const thread = await addThread(author);
  const { id: replyId } = await addReply(replier, thread, "Offset the pumps.");
  await setThreadAnswer({ client: author.client, path: { id: thread.id }, body: { replyId } });
  return { author, replier, thread, path: `/forum/threads/${thread.id}` };
}

async function sendReply(text: string) {
  await fillField("Write a reply", text);
  await pressButton("Send reply");
  await screen.findByText(text);
}

function listReplyTexts() {
  return screen.getAllByText(/^Reply \d+$/).map(({ children }) => children.join(""));
}

it("shows a sent reply last", async () => {
  await openThreadWithReplies(1);

  await sendReply("Reply 2");

  expect(listReplyTexts()).toEqual(["Reply 1", "Reply 2"]);
});

it("counts a sent reply", async () => {
  await openThreadWithReplies(1);

  await sendReply("Reply 2");

  expect(screen.getByRole("heading", { name: "2 replies" })).toBeOnTheScreen();
});

it("switches to newest first when a reply is sent before the last page is loaded", async () => {
  await openThreadWithReplies(70);

  await sendReply("Reply 71");

  expect(screen.getByRole("button", { name: "Order: Newest first" })).toBeOnTheScreen();
});

it("reaches the last reply of a long thread by reversing the order", async () => {
  await openThreadWithReplies(70);

  await pressButton("Order: Oldest first");

  expect(await screen.findByText("Reply 70")).toBeOnTheScreen();
});

it("disables Send offline", async () => {
  const { device } = await openThreadWithReplies(1);
  await fillField("Write a reply", "Later");

  device.network.setOnline(false);

  await waitFor(() => expect(screen.getByRole("button", { name: "Send reply" })).toBeDisabled());
});

it("lets its author edit a reply", async () => {
  await openThreadWithReplies(1);

  await pressButton("Reply options");
  await pressButton("Edit reply");
  await fillField("Reply", "Corrected");
  await pressButton("Save");

  expect(await screen.findByText("Corrected")).toBeOnTheScreen();
});

describe("the answer", () => {
  it("is marked by the thread's author", async () => {
    await openThreadWithReplies(1);

    await pressButton("Mark as answer");

    expect(await screen.findByText("Answer")).toBeOnTheScreen();
  });

  it("can be unmarked", async () => {
    const { author, path } = await createAnsweredThread();
    await renderApp(server, { member: author, path });

    await pressButton("Unmark");
    await screen.findByRole("button", { name: "Mark as answer" });

    await waitFor(() => expect(screen.queryByText("Answer")).not.toBeOnTheScreen());
  });

  it("cannot be changed by another member", async () => {
    const { replier, path } = await createAnsweredThread();

    await renderApp(server, { member: replier, path });
    await screen.findByText("Answer");

    expect(screen.queryByRole("button", { name: /mark/i })).not.toBeOnTheScreen();
  });

  it("is quoted under the question when there are other replies", async () => {
    const { author, thread, path } = await createAnsweredThread();
    await addReply(author, thread, "Thank you.");

    await renderApp(server, { member: author, path });

    expect(await screen.findByText("Answered by Tunde Adeyemi")).toBeOnTheScreen();
  });

  it("is no longer quoted once its reply is deleted", async () => {
    const { author, replier, thread, path } = await createAnsweredThread();
    await addReply(author, thread, "Thank you.");
    await renderApp(server, { member: replier, path });

    const [answerMenu] = await screen.findAllByRole("button", { name: "Reply options" });
    fireEvent.press(answerMenu!);
    await pressButton("Delete reply");
    await pressButton("Delete");
    await screen.findByRole("heading", { name: "1 reply" });

    await waitFor(() => expect(screen.queryByText("Offset the pumps.")).not.toBeOnTheScreen());
  });
});
