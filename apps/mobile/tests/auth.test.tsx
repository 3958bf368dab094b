import { getMe, logout, requestMagicLink } from "@crewgrid/api-client";
import { screen } from "@testing-library/react-native";

import { createEmailAddress, waitForCode, waitForMagicLink } from "../../../tests/support/authMail";
import { createNewAccount, createUnconfirmedMember } from "../../../tests/support/newAccounts";
import { fillField, pressButton, renderApp, setUpServer, startServer } from "./support";

const PASSWORD = "north sea sunrise";
const NEW_PASSWORD = "a different password";

const server = setUpServer();

const findHome = () => screen.findByRole("tab", { name: "Network" });

async function submitSignIn({ email, password }: { email: string; password: string }) {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

async function requestLink(email: string, linkServer = server) {
  await requestMagicLink({ client: linkServer.createClient(), body: { email } });
  return waitForMagicLink(linkServer, email);
}

describe("sign-up", () => {
  it("refuses a short password without a request", async () => {
    const { device } = await renderApp(server, { path: "/sign-up" });

    await fillField("Email", createEmailAddress());
    await fillField("Password", "too short");
    await pressButton("Create account");

    expect(await screen.findByText("Use at least 10 characters.")).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });

  it("keeps the input when the address is taken", async () => {
    const { email } = await server.createMember();
    await renderApp(server, { path: "/sign-up" });

    await fillField("Email", email);
    await fillField("Password", PASSWORD);
    await pressButton("Create account");

    await screen.findByText(/already exists/);
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(PASSWORD);
  });

  it("opens Onboarding on a retry after a lost response", async () => {
    const { device } = await renderApp(server, { path: "/sign-up" });
    const restoreResponses = device.network.loseResponses("POST /auth/register");
    await fillField("Email", createEmailAddress());
    await fillField("Password", PASSWORD);
    await pressButton("Create account");
    await screen.findByRole("button", { name: "Retry" });
    restoreResponses();

    await pressButton("Retry");

    expect(await screen.findByText("Tell us who you are")).toBeOnTheScreen();
  });
});

describe("sign-in with a password", () => {
  it("accepts an address typed in capitals with a trailing space", async () => {
    const { email, password } = await server.createMember();
    await renderApp(server, { path: "/sign-in" });

    await submitSignIn({ email: `${email.toUpperCase()} `, password });

    expect(await findHome()).toBeOnTheScreen();
  });

  it("shows the server's refusal on the password field", async () => {
    const { email } = await server.createMember();
    await renderApp(server, { path: "/sign-in" });

    await submitSignIn({ email, password: "not the password" });

    expect(await screen.findByHintText(/do not match/)).toBe(screen.getByLabelText("Password"));
  });

  it("offers Retry when the server does not answer", async () => {
    const member = await server.createMember();
    const { device } = await renderApp(server, { path: "/sign-in" });
    const restoreNetwork = device.network.loseResponses("POST /auth/login");
    await submitSignIn(member);
    await screen.findByRole("button", { name: "Retry" });

    restoreNetwork();
    await pressButton("Retry");

    expect(await findHome()).toBeOnTheScreen();
  });

  it("opens Onboarding when it is unfinished", async () => {
    const account = await createNewAccount(server);
    await renderApp(server, { path: "/sign-in" });

    await submitSignIn(account);

    expect(await screen.findByText("Tell us who you are")).toBeOnTheScreen();
  });

  it("explains why a member with a revoked token is back at Sign in", async () => {
    const member = await server.createMember();
    await logout({ client: member.client });

    await renderApp(server, { member });

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });
});

describe("sign-in by email", () => {
  it("accepts the mailed code in lower case", async () => {
    const { email } = await server.createMember();
    await renderApp(server);
    await pressButton("Email me a sign-in link");
    await fillField("Email", email);
    await pressButton("Send sign-in link");
    await screen.findByText("Check your email");

    await fillField("Code", (await waitForCode(server, email, "signIn")).toLowerCase());
    await pressButton("Sign in");

    expect(await findHome()).toBeOnTheScreen();
  });

  it("does not consume a link by opening it", async () => {
    const { device } = await renderApp(server, { path: await requestLink(createEmailAddress()) });

    await screen.findByRole("button", { name: "Sign in to Crewgrid" });

    expect(device.network.requests).toEqual([]);
  });

  it("signs in when the link's button is pressed", async () => {
    const { email } = await server.createMember();
    await renderApp(server, { path: await requestLink(email) });

    await pressButton("Sign in to Crewgrid");

    expect(await findHome()).toBeOnTheScreen();
  });

  it("opens Onboarding for an address that had no account", async () => {
    await renderApp(server, { path: await requestLink(createEmailAddress()) });

    await pressButton("Sign in to Crewgrid");

    expect(await screen.findByText("Tell us who you are")).toBeOnTheScreen();
  });

  it("offers a new link in place of an expired one", async () => {
    const ownServer = await startServer();
    const path = await requestLink(createEmailAddress(), ownServer);
    await ownServer.advanceClock(16 * 60);
    await renderApp(ownServer, { path });

    await pressButton("Sign in to Crewgrid");
    await pressButton("Get a new link");

    expect(await screen.findByRole("button", { name: "Send sign-in link" })).toBeOnTheScreen();
  });

  it("sets a new password after the first proof of an address revokes the old one", async () => {
    const { email } = await createUnconfirmedMember(server);
    await renderApp(server, { path: await requestLink(email) });
    await pressButton("Sign in to Crewgrid");

    await fillField("New password", NEW_PASSWORD);
    await pressButton("Save password");
    await screen.findByRole("button", { name: "Find people" });

    await expect(server.signIn({ email, password: NEW_PASSWORD })).resolves.toMatchObject({
      email,
    });
  });
});

it("resets a forgotten password with a mailed code", async () => {
  const { email } = await server.createMember();
  await renderApp(server, { path: "/sign-in" });
  await fillField("Email", email);
  await pressButton("Forgot your password?");
  await pressButton("Send code");
  await screen.findByText("Check your email");

  await fillField("Code", await waitForCode(server, email, "resetPassword"));
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save and sign in");
  await screen.findByRole("button", { name: "Find people" });

  await expect(server.signIn({ email, password: NEW_PASSWORD })).resolves.toMatchObject({ email });
});

it("confirms an address with the code that sign-up mailed", async () => {
  const member = await createUnconfirmedMember(server);
  const code = await waitForCode(server, member.email, "confirmEmail");
  await renderApp(server, { member, path: "/confirm-email" });

  await pressButton("I already have a code");
  await fillField("Code", code);
  await pressButton("Confirm email");
  await screen.findByText("Your email is confirmed");

  expect((await getMe({ client: member.client })).data.emailConfirmed).toBe(true);
});
