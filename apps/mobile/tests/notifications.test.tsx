import { createComment, createPost, followMember } from "@crewgrid/api-client";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  FakeDevice,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  type TestMember,
} from "./support";

const server = setUpServer();

async function commentOnPostOf(author: TestMember) {
  const { client } = await server.createMember({ name: "Noor Al-Sayed" });
  const body = { text: "Spudded today", category: "exploration" } as const;
  const { data: post } = await createPost({ client: author.client, body });
  await createComment({ client, path: { id: post.id }, body: { text: "Well done" } });
}

/** Comments until `isDelivered`, because no screen shows when a background request has ended. */
async function commentUntil(author: TestMember, isDelivered: () => Promise<boolean>) {
  await waitFor(
    async () => {
      await commentOnPostOf(author);
      expect(await isDelivered()).toBe(true);
    },
    { interval: 500 },
  );
}

describe("notifications", () => {
  it("updates the header's unread count when a notification arrives", async () => {
    const member = await server.createMember();
    await renderApp(server, { member });
    await screen.findByRole("button", { name: "Notifications" });

    await commentOnPostOf(member);

    expect(
      await screen.findByRole("button", { name: "Notifications, 1 unread" }),
    ).toBeOnTheScreen();
  });

  it("clears the unread count once the list is opened", async () => {
    const member = await server.createMember();
    await commentOnPostOf(member);
    await renderApp(server, { member });

    await pressButton("Notifications, 1 unread");
    await screen.findByRole("button", { name: /^New, Noor Al-Sayed commented on your post/ });
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Notifications" })).toBeOnTheScreen();
  });

  it("adds an arriving notification to the open list", async () => {
    const [member, follower] = [
      await server.createMember(),
      await server.createMember({ name: "Jian Wu" }),
    ];
    await renderApp(server, { member, path: "/notifications" });
    await screen.findByText("You’re all caught up");

    await followMember({ client: follower.client, path: { userId: member.id } });

    expect(await screen.findByText(/^Jian Wu started following you/)).toBeOnTheScreen();
  });

  it("opens the subject of a notification", async () => {
    const member = await server.createMember();
    await commentOnPostOf(member);
    await renderApp(server, { member, path: "/notifications" });

    await pressButton(/commented on your post/);

    expect(await screen.findByText("Spudded today")).toBeOnTheScreen();
  });

  it("sends a topic by email once that is switched on", async () => {
    const member = await server.createMember();
    await renderApp(server, { member, path: "/settings/notifications" });

    await pressControl("checkbox", "Comments: Email");

    await commentUntil(member, async () => (await server.listMail(member.email)).length > 0);
    await waitFor(() =>
      expect(screen.getByRole("checkbox", { name: "Comments: Email" })).toBeChecked(),
    );
  });
});

describe("push", () => {
  it("registers the device when the member turns notifications on", async () => {
    const member = await server.createMember();
    const { device } = await renderApp(server, { member, path: "/notifications" });
    await screen.findByText("You’re all caught up");
    expect(await device.push.getPermission()).toBe("undetermined");

    await pressButton("Turn on");

    await commentUntil(member, async () => (await server.listPushes(member.id)).length > 0);
  });

  it("opens the screen of a tapped push", async () => {
    const { device } = await renderApp(server, { member: await server.createMember() });
    await screen.findByRole("button", { name: "Messages" });

    device.push.tapNotification("/messages");

    expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
  });

  it("does not stack a second copy of the current screen for a tapped push", async () => {
    const { device } = await renderApp(server, { member: await server.createMember() });
    await pressButton("Messages");
    await screen.findByText("No conversations yet");

    act(() => device.push.tapNotification("/messages"));
    await pressButton("Back");

    expect(await screen.findByRole("tab", { name: "Network" })).toBeOnTheScreen();
  });

  it("returns to the existing tabs for a push that links to Profile", async () => {
    const { device } = await renderApp(server, { member: await server.createMember() });
    await pressButton("Messages");
    await screen.findByText("No conversations yet");

    device.push.tapNotification("/profile");
    await screen.findByRole("heading", { name: "Profile" });

    expect(router.canDismiss()).toBe(false);
  });

  it("points to the system's settings when permission is denied", async () => {
    const device = new FakeDevice();
    device.push.setPermission("denied");

    await renderApp(server, {
      member: await server.createMember(),
      device,
      path: "/settings/notifications",
    });

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });
});
