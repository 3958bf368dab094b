import { importProfile, type ProfileImport } from "@crewgrid/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { extractPdfPages, pressButton, pressControl, renderApp, setUpServer } from "./support";
import { setProfilePhoto, waitForExportedFile } from "./support/documents";

const server = setUpServer();

async function createMemberWithCareer(sections: ProfileImport = {}) {
  const member = await server.createMember({ name: "Eilidh Munro" });
  const body = {
    experiences: [{ title: "Technician", employer: "Brent Marine", startDate: "2018-03" }],
    educations: [
      { school: "Granite City College", degree: "HND", startDate: "2012", endDate: "2014" },
    ],
    ...sections,
  };
  await importProfile({ client: member.client, body });
  return member;
}

it("shares a PDF that has exactly the selected sections, in order", async () => {
  const member = await createMemberWithCareer({
    competencies: [{ name: "SCADA" }],
    hobbies: ["Sea kayaking"],
  });
  const app = await renderApp(server, { member, path: "/passport" });

  await pressButton(/^Sections/);
  await pressControl("checkbox", "Skills and competencies");
  await pressButton("Done");
  await screen.findByText("3 of 8 included");
  await pressButton("Share PDF");

  const file = await waitForExportedFile(app);
  const lines = (await extractPdfPages(file.content)).join("\n").split("\n");
  const headerLineCount = 3;
  expect(file).toMatchObject({
    action: "share",
    name: "Eilidh Munro CV.pdf",
    type: "application/pdf",
  });
  expect(lines.slice(headerLineCount)).toEqual([
    "EXPERIENCE",
    "Technician, Brent Marine Mar 2018 – present",
    "EDUCATION",
    "HND, Granite City College 2012 – 2014",
    "HOBBIES",
    "Sea kayaking",
  ]);
});

it("saves the PDF", async () => {
  const app = await renderApp(server, {
    member: await createMemberWithCareer(),
    path: "/passport",
  });

  await pressButton("Save PDF");

  expect((await waitForExportedFile(app)).action).toBe("save");
});

it("updates the preview when the template changes", async () => {
  await renderApp(server, { member: await createMemberWithCareer(), path: "/passport" });
  fireEvent(await screen.findByTestId("passport-page-area"), "layout", {
    nativeEvent: { layout: { width: 358, height: 420 } },
  });

  await pressControl("radio", "Classic");

  await waitFor(() =>
    expect(screen.getByLabelText("Career Passport preview")).toHaveAccessibilityValue({
      text: /Palatino/,
    }),
  );
});

it("remembers its options after a restart", async () => {
  const app = await renderApp(server, {
    member: await createMemberWithCareer(),
    path: "/passport",
  });
  await pressButton("Paper size: A4");
  await pressControl("radio", "Letter");
  await app.waitUntilStored("letter");

  await app.restart("/passport");

  expect(await screen.findByRole("button", { name: "Paper size: Letter" })).toBeOnTheScreen();
});

it("exports from the cached profile after a restart without a network", async () => {
  const app = await renderApp(server, {
    member: await createMemberWithCareer(),
    path: "/passport",
  });
  await app.waitUntilStored("Brent Marine");
  app.device.network.setOnline(false);
  await app.restart("/passport");

  await pressButton("Share PDF");

  const [firstPage] = await extractPdfPages((await waitForExportedFile(app)).content);
  expect(firstPage).toContain("Brent Marine");
});

it("offers the import on an empty profile", async () => {
  await renderApp(server, { member: await server.createMember(), path: "/passport" });

  await pressButton("Import");

  expect(await screen.findByText("Bring your career with you")).toBeOnTheScreen();
});

describe("with a profile photo", () => {
  async function openContactDetails() {
    const member = await createMemberWithCareer();
    await setProfilePhoto(member);
    const app = await renderApp(server, { member, path: "/passport" });
    await pressButton(/^Contact details/);
    return app;
  }

  async function switchPhotoOn() {
    fireEvent(await screen.findByLabelText("Photo"), "valueChange", true);
  }

  it("prints the cached photo without a network", async () => {
    const app = await openContactDetails();
    await switchPhotoOn();
    await app.waitUntilStored("data:image/jpeg");
    app.device.network.setOnline(false);
    await app.restart("/passport");

    await pressButton("Share PDF");

    const jpegFilterName = "/DCTDecode";
    expect((await waitForExportedFile(app)).content.includes(jpegFilterName)).toBe(true);
  });

  it("says so when the photo is not cached and there is no network", async () => {
    const app = await openContactDetails();
    app.device.network.setOnline(false);

    await switchPhotoOn();

    expect(await screen.findByText(/photo couldn’t be loaded/)).toBeOnTheScreen();
  });
});
