import { importProfile, type ProfileImport } from "@crewgrid/api-client";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";
import { loadProfile } from "./support/loadProfile";

const server = setUpServer();

async function openOwnProfile(entries: ProfileImport = {}) {
  const member = await server.createMember();
  await importProfile({ client: member.client, body: entries });
  return { member, app: await renderApp(server, { member, path: "/profile" }) };
}

async function startExperience() {
  await pressButton("Add experience");
  await fillField("Job title", "Instrument Technician");
  await fillField("Employer", "Forth Refining");
  await fillField("Start date", "2018-03-15");
}

async function pickLevel(value: string) {
  if (Platform.OS === "ios") await pressButton(/^Level/);
  fireEvent(await screen.findByTestId("picker-Level"), "valueChange", value);
  if (Platform.OS === "ios") await pressButton("Done");
}

describe("experience", () => {
  it("blocks saving with an error on the date field when the end is before the start", async () => {
    const { member } = await openOwnProfile();

    await startExperience();
    await fillField("End date", "2017-06-15");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "The end date can’t be before the start date.",
    );
    expect((await loadProfile(member)).experiences).toEqual([]);
  });

  it("reads “present” for a job that the member still has", async () => {
    await openOwnProfile();

    await startExperience();
    await fillField("End date", "2017-06-15");
    fireEvent(screen.getByLabelText("I work here now"), "valueChange", true);
    await pressButton("Save");

    expect(await screen.findByText("Mar 2018 – present")).toBeOnTheScreen();
  });

  it("keeps the precision chosen for each date", async () => {
    await openOwnProfile();

    await startExperience();
    await pressButton("Precision of Start date");
    await pressControl("radio", "Year");
    await fillField("End date", "2021-09-30");
    await pressButton("Save");

    expect(await screen.findByText("2018 – Sep 2021")).toBeOnTheScreen();
  });

  it("suggests an employer that another member has entered", async () => {
    const { client } = await server.createMember();
    await importProfile({ client, body: { experiences: [{ employer: "Skarv Offshore" }] } });
    await openOwnProfile();

    await pressButton("Add experience");
    await fillField("Employer", "skar");
    await pressButton("Skarv Offshore");

    expect(screen.getByLabelText("Employer")).toHaveDisplayValue("Skarv Offshore");
  });

  it("saves an edit to an imported entry that has no title or dates", async () => {
    await openOwnProfile({ experiences: [{ employer: "Kestrel" }] });

    await pressButton("Kestrel");
    await fillField("Description", "Roustabout");
    await pressButton("Save");

    expect(await screen.findByText("Roustabout")).toBeOnTheScreen();
  });

  it("is deleted after a confirmation", async () => {
    await openOwnProfile({ experiences: [{ employer: "Kestrel" }] });

    await pressButton("Kestrel");
    await pressButton("Delete experience");
    await pressButton("Delete");

    expect(await screen.findByText(/^Add where you have worked/)).toBeOnTheScreen();
  });

  it("keeps its draft across a restart", async () => {
    const { app } = await openOwnProfile();
    await startExperience();
    await app.waitUntilStored("Instrument Technician");

    await app.restart("/profile/experiences/new");

    expect(await screen.findByLabelText("Job title")).toHaveDisplayValue("Instrument Technician");
  });

  it("cannot be saved offline", async () => {
    const { app } = await openOwnProfile();
    await startExperience();

    app.device.network.setOnline(false);

    expect(await screen.findByRole("button", { name: "Save", disabled: true })).toBeOnTheScreen();
  });
});

it("adds an education with a future graduation", async () => {
  await openOwnProfile();

  await pressButton("Add education");
  await fillField("School", "Clydeside College");
  await fillField("Degree or qualification", "HNC");
  await fillField("Start date", "2024-09-01");
  await fillField("End date", "2099-06-30");
  await pressButton("Save");

  expect(await screen.findByText("Sep 2024 – Jun 2099")).toBeOnTheScreen();
});

it("adds a training with its hours", async () => {
  await openOwnProfile();

  await pressButton("Add training");
  await fillField("Course", "Confined space entry");
  await fillField("Provider", "Brent Marine");
  await fillField("Date", "2021-05-10");
  await fillField("Hours", "16");
  await pressButton("Save");

  expect(await screen.findByText("Brent Marine · May 2021 · 16 hours")).toBeOnTheScreen();
});

it("adds a skill with its level", async () => {
  await openOwnProfile();

  await pressButton("Add skill");
  await fillField("Skill", "HV switching");
  await pressControl("radio", "Advanced");
  await pressButton("Save");

  expect(await screen.findByLabelText("Level 4 of 5")).toBeOnTheScreen();
});

it("refuses a skill that the profile already has", async () => {
  await openOwnProfile({ competencies: [{ name: "SCADA" }] });

  await pressButton("Add skill");
  await fillField("Skill", "scada");
  await pressButton("Save");

  expect(await screen.findByText("This is already on your profile.")).toBeOnTheScreen();
});

it("edits one language and keeps the others", async () => {
  const english = { name: "English", level: "native" } as const;
  const { member } = await openOwnProfile({
    languages: [{ name: "Polish", level: null }, english],
  });

  await pressButton("Polish");
  await pickLevel("elementary");
  await pressButton("Save");

  await screen.findByText("Saved to your profile");
  const expected = [{ name: "Polish", level: "elementary" }, english];
  expect((await loadProfile(member)).languages).toEqual(expected);
});

it("deletes one hobby and keeps the others", async () => {
  const { member } = await openOwnProfile({ hobbies: ["Chess", "Sailing"] });

  await pressButton("Edit Chess");
  await pressButton("Delete hobby");
  await pressButton("Delete");

  await screen.findByText("Deleted from your profile");
  expect((await loadProfile(member)).hobbies).toEqual(["Sailing"]);
});

it("edits the career goals", async () => {
  await openOwnProfile({ careerGoals: "Get offshore." });

  await pressButton("Edit career goals");
  await fillField("Career goals", "Lead a service team.");
  await pressButton("Save");

  expect(await screen.findByText("Lead a service team.")).toBeOnTheScreen();
});
