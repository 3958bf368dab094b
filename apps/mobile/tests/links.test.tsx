import { createPost, logout } from "@crewgrid/api-client";
import { screen } from "@testing-library/react-native";

import { pressButton, renderApp, setUpServer, submitSignIn } from "./support";

const server = setUpServer();

/** Creates a post that is not in the member's feed, so that only its link can show it. */
async function createLinkedPost() {
  const member = await server.createMember({ categories: ["upstream"] });
  const { client } = await server.createMember();
  const { data: post } = await createPost({
    client,
    body: { text: "Turnaround starts on Monday", category: "downstream" },
  });
  return { member, text: post.text, path: `/posts/${post.id}` };
}

async function signInFromWelcome(member: { email: string; password: string }) {
  await pressButton("Sign in");
  await submitSignIn(member);
}

it("opens the link that launched the app after sign-in", async () => {
  const { member, text, path } = await createLinkedPost();
  await renderApp(server, { path });

  await signInFromWelcome(member);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("opens a link that arrived on the Welcome screen after sign-in", async () => {
  const { member, text, path } = await createLinkedPost();
  const app = await renderApp(server);
  await screen.findByRole("button", { name: "Create account" });

  app.openLink(path);
  await signInFromWelcome(member);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("keeps a link's query string through sign-in", async () => {
  const member = await server.createMember();
  await renderApp(server, { path: "/posts/new?text=R%26D%20news" });

  await signInFromWelcome(member);

  expect(await screen.findByDisplayValue("R&D news")).toBeOnTheScreen();
});

it("returns to the link after a 401 and a new sign-in", async () => {
  const { member, text, path } = await createLinkedPost();
  await logout({ client: member.client });
  await renderApp(server, { member, path });

  await submitSignIn(member);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("goes back from a linked screen to Home", async () => {
  const { member, path } = await createLinkedPost();
  await renderApp(server, { member, path });

  await pressButton("Back");

  expect(await screen.findByText("Find people")).toBeOnTheScreen();
});

it("opens Home when a signed-in member follows a link to Sign in", async () => {
  const member = await server.createMember({ categories: ["upstream"] });

  await renderApp(server, { member, path: "/sign-in" });

  expect(await screen.findByText("Find people")).toBeOnTheScreen();
});

it.each(["/no/such/screen", "/posts/..%2Fme"])(
  "shows the not-found screen for %s",
  async (path) => {
    await renderApp(server, { member: await server.createMember(), path });

    expect(await screen.findByText("There’s no such page")).toBeOnTheScreen();
  },
);
