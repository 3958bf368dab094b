import { getMe, listFeedback } from "@crewgrid/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createUnconfirmedMember } from "../../../tests/support/newAccounts";
import { APP_VERSION } from "../platform/shared/environment";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const SWITCH_VALUE_PROP = Platform.select({ android: "on", default: "value" });

const server = setUpServer();

async function openSettings() {
  const member = await server.createMember();
  return { member, ...(await renderApp(server, { member, path: "/settings" })) };
}

describe("preferences", () => {
  it("keeps the appearance after a restart", async () => {
    const { restart, waitUntilStored } = await openSettings();

    await pressButton(/^Appearance/);
    await pressControl("radio", "Dark");
    await waitUntilStored('"appearance":"dark"');
    await restart("/settings");

    expect(await screen.findByText("Dark")).toBeOnTheScreen();
  });

  it.each([
    ["Haptics", false],
    ["Data saver", true],
  ])("keeps the %s switch after a restart", async (label, value) => {
    const { restart } = await openSettings();

    fireEvent(await screen.findByLabelText(label), "valueChange", value);
    await restart("/settings");

    expect(await screen.findByLabelText(label)).toHaveProp(SWITCH_VALUE_PROP, value);
  });
});

describe("feedback", () => {
  it("reaches moderators with the app version", async () => {
    const moderator = await server.createModerator();
    await openSettings();

    await pressButton(/^Send feedback/);
    await pressControl("radio", "Request");
    await fillField("Your message", "Add sea time.");
    await pressButton("Send");
    await screen.findByText("Thanks. Your feedback is with the team.");

    expect((await listFeedback({ client: moderator.client })).data.items).toMatchObject([
      { kind: "request", text: "Add sea time.", appVersion: APP_VERSION },
    ]);
  });

  it("keeps its draft after a restart", async () => {
    const { restart, waitUntilStored } = await openSettings();
    await pressButton(/^Send feedback/);

    await fillField("Your message", "Uploads stall");
    await waitUntilStored("Uploads stall");
    await restart("/settings/feedback");

    expect(await screen.findByDisplayValue("Uploads stall")).toBeOnTheScreen();
  });
});

it("leads a member with an unconfirmed address to the confirmation", async () => {
  await renderApp(server, { member: await createUnconfirmedMember(server), path: "/settings" });

  await pressButton("Confirm");

  expect(await screen.findByText("I already have a code")).toBeOnTheScreen();
});

it("saves the member's data as a JSON file", async () => {
  const { member, device } = await openSettings();

  await pressButton(/^Download my data/);
  await screen.findByText(/crewgrid-data\.json/);

  const [file] = device.fileSystem.exportedFiles;
  expect(JSON.parse(file!.content.toString()).account.email).toBe(member.email);
});

it("revokes the access token on sign-out", async () => {
  const { member } = await openSettings();

  await pressButton("Sign out");
  await pressButton("Sign out of this device");

  await screen.findByRole("button", { name: "Create account" });
  await waitFor(() => expect(getMe({ client: member.client })).rejects.toThrow("401"));
});

it("signs out only the other devices", async () => {
  const member = await server.createMember();
  const otherDevice = await server.signIn(member);
  await renderApp(server, { member, path: "/settings" });

  await pressButton(/^Sign out of other devices/);
  await pressButton("Sign them out");
  await screen.findByText("Your other devices are signed out.");

  await expect(getMe({ client: otherDevice.client })).rejects.toThrow("401");
  expect((await getMe({ client: member.client })).status).toBe(200);
});
