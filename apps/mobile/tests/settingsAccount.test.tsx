import { getMe } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { createEmailAddress, waitForCode } from "../../../tests/support/authMail";
import { createPasswordlessMember } from "../../../tests/support/newAccounts";
import { expectToast, fillField, pressButton, renderApp, setUpServer } from "./support";

const NEW_PASSWORD = "three weeks on the rig";

const server = setUpServer();

async function openSetting(name: RegExp, createMember = () => server.createMember()) {
  const member = await createMember();
  const app = await renderApp(server, { member, path: "/settings" });
  await pressButton(name);
  return { member, ...app };
}

async function saveNewPassword() {
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save password");
}

describe("the password", () => {
  it("changes with the current one", async () => {
    const { member } = await openSetting(/^Change password/);

    await fillField("Current password", member.password);
    await saveNewPassword();
    await screen.findByText("Your password is saved.");

    expect((await server.signIn({ ...member, password: NEW_PASSWORD })).id).toBe(member.id);
  });

  it("keeps the form when the current one is wrong", async () => {
    await openSetting(/^Change password/);

    await fillField("Current password", "not my password");
    await saveNewPassword();

    expect(await screen.findByText(/password is not right/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(NEW_PASSWORD)).toBeOnTheScreen();
  });
});

describe("the email address", () => {
  it("changes with the password and a code sent to the new address", async () => {
    const { member } = await openSetting(/^Change email/);
    const email = createEmailAddress();

    await fillField("New email", email);
    await fillField("Password", member.password);
    await pressButton("Send code");
    await screen.findByLabelText("Code");
    await fillField("Code", await waitForCode(server, email, "changeEmail"));
    await pressButton("Use this address");

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it("can be changed once a member without a password has set one", async () => {
    await openSetting(/^Change email/, () => createPasswordlessMember(server));

    await pressButton("Set a password");
    await saveNewPassword();

    expect(await screen.findByLabelText("New email")).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  it("leaves nothing of the member on the device", async () => {
    const { member, device, waitUntilStored } = await openSetting(/^Delete account/);
    await waitUntilStored("getMe");

    await fillField("Password", member.password);
    await pressButton("Delete my account");

    await screen.findByRole("button", { name: "Create account" });
    await waitFor(() => expect([...device.storage.entries].join()).not.toContain(member.id));
  });

  it("takes a mailed code from a member without a password", async () => {
    const { member } = await openSetting(/^Delete account/, () => createPasswordlessMember(server));

    await pressButton("Email me a code to confirm");
    await screen.findByLabelText("Code");
    await fillField("Code", await waitForCode(server, member.email, "deleteAccount"));
    await pressButton("Delete my account");

    await expectToast("Your account has been deleted.");
  });

  it("is refused with a wrong password", async () => {
    const { member } = await openSetting(/^Delete account/);

    await fillField("Password", "not my password");
    await pressButton("Delete my account");

    expect(await screen.findByText(/password is not right/)).toBeOnTheScreen();
    expect((await getMe({ client: member.client })).status).toBe(200);
  });
});
