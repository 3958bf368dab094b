import { createPost, importProfile, updateProfile } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { FakeDevice, fillField, pressButton, renderApp, setUpServer } from "./support";
import { loadProfile } from "./support/loadProfile";

const server = setUpServer();

describe("own profile", () => {
  it("offers the import while it is empty", async () => {
    await renderApp(server, { member: await server.createMember(), path: "/profile" });

    expect(await screen.findByRole("button", { name: "Import your profile" })).toBeOnTheScreen();
  });

  it("opens the editor for the next step of the completeness ring", async () => {
    await renderApp(server, { member: await server.createMember(), path: "/profile" });

    await pressButton(/Add your latest job/);

    expect(await screen.findByLabelText("Job title")).toBeOnTheScreen();
  });

  it("shows the edited header", async () => {
    await renderApp(server, { member: await server.createMember(), path: "/profile" });

    await pressButton("Edit profile");
    await fillField("City", "Aberdeen");
    await fillField("Available from", "2099-04-12");
    await pressButton("Save");

    expect(await screen.findByText("Aberdeen, United Kingdom")).toBeOnTheScreen();
    expect(screen.getByText("Available from 12 Apr 2099")).toBeOnTheScreen();
  });

  it("uploads a new photo", async () => {
    const member = await server.createMember();
    await renderApp(server, { member, path: "/profile/edit" });

    await pressButton("Add a photo");
    await screen.findByRole("button", { name: "Change photo" });
    await pressButton("Save");

    await screen.findByText("Profile saved");
    expect((await loadProfile(member)).photoUrl).toMatch(/^\/media\//);
  });

  it("shows the server's error on an invalid phone number", async () => {
    await renderApp(server, { member: await server.createMember(), path: "/profile/edit" });

    await fillField("Phone number", "ask me");
    await pressButton("Save");

    expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
  });

  it("shares a link to the profile", async () => {
    const member = await server.createMember();
    const { device } = await renderApp(server, { member, path: "/profile" });

    await pressButton("Share profile");
    await pressButton("Share link");

    await waitFor(() =>
      expect(device.sharedLinks).toEqual([`https://app.crewgrid.test/members/${member.id}`]),
    );
  });

  it("still leads to Settings when it cannot load", async () => {
    const member = await server.createMember();
    const device = new FakeDevice();
    device.network.failRequests(`GET /profiles/${member.id}`);

    await renderApp(server, { member, device, path: "/profile" });

    await screen.findByRole("button", { name: "Retry" });
    expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });

  it("shows its certificates after a start without a connection", async () => {
    const member = await server.createMember();
    await importProfile({ client: member.client, body: { certifications: [{ name: "BOSIET" }] } });
    const app = await renderApp(server, { member, path: "/profile" });
    await app.waitUntilStored("BOSIET");

    app.device.network.setOnline(false);
    await app.restart("/profile");

    expect(await screen.findByText("BOSIET")).toBeOnTheScreen();
  });
});

describe("another member's profile", () => {
  async function openProfile(userId: string) {
    return renderApp(server, { member: await server.createMember(), path: `/members/${userId}` });
  }

  it("shows all eight sections", async () => {
    const owner = await server.createMember();
    const body = {
      certifications: [{ name: "BOSIET" }],
      experiences: [{ employer: "Brent Marine" }],
      educations: [{ school: "Granite City College" }],
      trainings: [{ name: "Confined space entry" }],
      competencies: [{ name: "HV switching" }],
      languages: [{ name: "Norwegian", level: null }],
      hobbies: ["Sailing"],
      careerGoals: "Lead a service team.",
    };
    await importProfile({ client: owner.client, body });

    await openProfile(owner.id);

    for (const text of [
      "BOSIET",
      "Brent Marine",
      "Granite City College",
      "Confined space entry",
      "HV switching",
      "Norwegian",
      "Sailing",
      "Lead a service team.",
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it("offers no editing", async () => {
    const owner = await server.createMember();
    await updateProfile({ client: owner.client, body: { hobbies: ["Sailing"] } });

    await openProfile(owner.id);

    await screen.findByText("Sailing");
    expect(screen.queryByRole("button", { name: /^(Add|Edit) / })).toBeNull();
  });

  it("shows the member's recent posts", async () => {
    const owner = await server.createMember();
    await createPost({ client: owner.client, body: { text: "First gas", category: "downstream" } });

    await openProfile(owner.id);

    expect(await screen.findByText("First gas")).toBeOnTheScreen();
  });

  it("shows the name from a list while it loads", async () => {
    const owner = await server.createMember({ name: "Ingrid Haugen" });
    await createPost({ client: owner.client, body: { text: "Energised", category: "upstream" } });
    const app = await renderApp(server, { member: await server.createMember() });
    await screen.findByText("Energised");
    app.device.network.holdResponses(`GET /profiles/${owner.id}`);

    app.openLink(`/members/${owner.id}`);

    expect(await screen.findByRole("heading", { name: "Ingrid Haugen" })).toBeOnTheScreen();
  });

  it("shows the rest of a long section on request", async () => {
    const owner = await server.createMember();
    const trainings = Array.from({ length: 8 }, (_, index) => ({ name: `Course ${index + 1}` }));
    await importProfile({ client: owner.client, body: { trainings } });
    await openProfile(owner.id);

    await pressButton("Show all 8");

    expect(screen.getAllByText(/^Course \d$/)).toHaveLength(8);
  });

  it("says so when it is not available", async () => {
    await openProfile("0b9a1c52-8f0e-4c3a-9d57-2f6f4f1f7c11");

    expect(await screen.findByText("This profile isn’t available")).toBeOnTheScreen();
  });
});
