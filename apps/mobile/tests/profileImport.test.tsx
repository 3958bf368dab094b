import { importProfile } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { createLinkedInArchive } from "../../../tests/support/createLinkedInArchive";
import { pressButton, pressControl, renderApp, setUpServer, type TestMember } from "./support";
import { waitForExportedFile } from "./support/documents";
import { loadProfile } from "./support/loadProfile";

const server = setUpServer();

async function openPreview(member: TestMember) {
  const app = await renderApp(server, { member, path: "/import" });
  app.device.selectedDocuments = [createLinkedInArchive()];
  await pressButton("Choose files");
  await screen.findByText("8 entries found");
  return app;
}

it("imports the selected entries of a LinkedIn archive", async () => {
  const member = await server.createMember();
  await openPreview(member);

  await pressControl("checkbox", "Roustabout");
  await pressButton("Import 5 entries");

  await screen.findByText("5 entries added to your profile");
  expect(await loadProfile(member)).toMatchObject({
    experiences: [{ title: "Assistant Driller", startDate: "2019-03", endDate: null }],
    certifications: [{ name: "BOSIET", catalogueId: "opito-bosiet" }],
    competencies: [{ name: "Rigging" }, { name: "Well control" }],
    languages: [{ name: "Yoruba", level: "native" }],
  });
});

it("replaces only the name or headline that the member selects", async () => {
  const member = await server.createMember({ name: "Ada Obi" });
  await openPreview(member);

  await pressControl("checkbox", "Assistant Driller, deep water");
  await pressButton("Import 7 entries");

  await screen.findByText("7 entries added to your profile");
  expect(await loadProfile(member)).toMatchObject({
    name: "Ada Obi",
    headline: "Assistant Driller, deep water",
  });
});

it("names a row that cannot be imported, with its reason", async () => {
  await openPreview(await server.createMember());

  expect(screen.getByText("Positions.csv, row 4")).toBeOnTheScreen();
  expect(screen.getByText("The end date is before the start date.")).toBeOnTheScreen();
});

it("offers nothing to add when the same archive is chosen again", async () => {
  const member = await server.createMember();
  await openPreview(member);
  await pressButton("Import 6 entries");
  await screen.findByText("6 entries added to your profile");

  await openPreview(member);

  expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();
});

it("adds nothing twice when an import is repeated after a lost response", async () => {
  const member = await server.createMember();
  const app = await openPreview(member);
  const restoreResponses = app.device.network.loseResponses("POST /me/import");
  await pressButton("Import 6 entries");
  await screen.findByText(/taking too long/);
  restoreResponses();

  await pressButton("Import 6 entries");

  await screen.findByText(/^Nothing new/);
  expect((await loadProfile(member)).experiences).toHaveLength(2);
});

it("keeps the preview and the member's choices across a restart", async () => {
  const app = await openPreview(await server.createMember());
  await pressControl("checkbox", "Roustabout");
  await app.waitUntilStored("import:choices");

  await app.restart("/import");

  expect(await screen.findByRole("checkbox", { name: "Roustabout" })).not.toBeChecked();
});

it("returns to the instructions when the preview is discarded", async () => {
  await openPreview(await server.createMember());

  await pressButton("Discard import");
  await pressButton("Discard");

  expect(await screen.findByText("Bring your career with you")).toBeOnTheScreen();
});

it("offers no discard while the import is being saved", async () => {
  const app = await openPreview(await server.createMember());
  app.device.network.holdResponses("POST /me/import");

  await pressButton("Import 6 entries");

  await waitFor(() => expect(screen.queryByLabelText("Discard import")).not.toBeOnTheScreen());
});

it("disables Import while offline", async () => {
  const app = await openPreview(await server.createMember());

  app.device.network.setOnline(false);

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Import 6 entries" })).toBeDisabled(),
  );
});

it("exports the profile as a JSON Resume file", async () => {
  const member = await server.createMember({ name: "Ada Obi" });
  await importProfile({ client: member.client, body: { experiences: [{ employer: "Kestrel" }] } });
  const app = await renderApp(server, { member, path: "/import" });

  await pressButton(/^Export as JSON Resume/);

  expect(JSON.parse((await waitForExportedFile(app)).content.toString())).toMatchObject({
    basics: { name: "Ada Obi", email: member.email },
    work: [{ name: "Kestrel" }],
  });
});
