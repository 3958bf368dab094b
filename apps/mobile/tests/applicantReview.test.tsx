import { createCertification, listApplicants, listNotifications } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import {
  applyForJob,
  createEmployer,
  createPremiumEmployer,
  publishJob,
} from "../../../tests/support/hiring";
import {
  expectToast,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from "./support";

const server = setUpServer();

/** Creates a job that requires BOSIET, with one applicant who holds it and one who does not. */
async function createJobWithApplicants() {
  const employer = await createPremiumEmployer(server);
  const job = await publishJob(employer, { requirements: [{ acceptedIds: ["opito-bosiet"] }] });
  const certified = await server.createMember({ name: "Søren Müller" });
  await createCertification({
    client: certified.client,
    body: { name: "BOSIET", issuer: "OPITO", issueDate: "2020", expiryDate: "2099" },
  });
  await applyForJob(certified, job);
  await applyForJob(await server.createMember({ name: "Luc Fabre" }), job);

  async function getCounts() {
    return (await listApplicants({ client: employer.admin.client, path: { id: job.id } })).data
      .counts;
  }
  return { ...employer, job, certified, getCounts };
}

async function openApplicants() {
  const fixture = await createJobWithApplicants();
  const app = await renderApp(server, {
    member: fixture.admin,
    path: `/jobs/${fixture.job.id}/applicants`,
  });
  await screen.findByText("Luc Fabre");
  return { ...fixture, app };
}

async function filterByEveryCertificate() {
  await pressButton("Filter");
  await pressControl("checkbox", "Every certificate");
  await pressButton("Show 1 applicant");
}

it("shortlists the fully certified applicants in bulk", async () => {
  await openApplicants();

  await pressButton("Select");
  await pressButton("Change status");
  await pressControl("radio", "Shortlisted");

  await pressControl("radio", "Shortlisted 1");
  expect(await screen.findByText("Søren Müller")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Submitted 1" })).toBeOnTheScreen();
});

it("rejects applicants only after a confirmation that counts them", async () => {
  const { getCounts } = await openApplicants();
  await pressButton("Select all");
  await pressButton("Change status");
  await pressControl("radio", "Rejected");
  await screen.findByText("Reject 2 applicants?");
  expect((await getCounts()).rejected).toBe(0);

  await pressButton("Reject");

  expect(await screen.findByRole("radio", { name: "Rejected 2" })).toBeOnTheScreen();
});

it("deselects an applicant whom a new filter omits", async () => {
  await openApplicants();
  await pressControl("checkbox", "Select Luc Fabre");
  await screen.findByText("1 selected");

  await filterByEveryCertificate();

  expect(screen.queryByText("Luc Fabre")).not.toBeOnTheScreen();
  expect(screen.queryByText("1 selected")).not.toBeOnTheScreen();
});

it("exports the filtered list with its byte-order mark and accents", async () => {
  const { app } = await openApplicants();
  await filterByEveryCertificate();

  await pressButton("Export as a spreadsheet");

  const { exportedFiles } = app.device.fileSystem;
  await waitFor(() => expect(exportedFiles).toHaveLength(1));
  expect(exportedFiles[0]?.content.toString()).toMatch(/^\uFEFF"Name".*\r\n"Søren Müller".*\r\n$/);
});

it("shows a status that was changed on the application in the list", async () => {
  await openApplicants();
  await pressButton(/Luc Fabre/);

  await pressButton("Change status");
  await pressControl("radio", "Reviewed");
  await screen.findByText("1 applicant moved to Reviewed");
  await pressButton("Back");

  expect(await screen.findByRole("radio", { name: "Reviewed 1" })).toBeOnTheScreen();
});

it("adds a private note under the admin's name", async () => {
  await openApplicants();
  await pressButton(/Luc Fabre/);

  await pressButton("Add a note");
  await fillField("Note", "Call on Monday.");
  await pressButton("Save");

  expect(await screen.findByText(/^Katrin Vogel · /)).toBeOnTheScreen();
  expect(await screen.findByText("Call on Monday.")).toBeOnTheScreen();
});

it("offers to notify the undecided applicants when the job closes", async () => {
  const { admin, company, certified } = await createJobWithApplicants();
  await renderApp(server, { member: admin, path: `/companies/${company.id}/console` });
  await pressButton("Manage Wind Turbine Technician");
  await pressButton("Close job");
  await screen.findByText("Close this job?");
  await pressButton("Close job");

  await pressButton("Tell them");

  await expectToast("We’ve told 2 applicants");
  const { data } = await listNotifications({ client: certified.client });
  expect(data.items.map(({ kind }) => kind)).toEqual(["job_closed"]);
});

it("leads the admin of a free company from the applicants to the plan", async () => {
  const employer = await createEmployer(server);
  const job = await publishJob(employer);
  await renderApp(server, { member: employer.admin, path: `/jobs/${job.id}/applicants` });
  await screen.findByText("Applicant review needs Premium");

  await pressButton("See Premium");

  expect(await screen.findByText("What Premium adds")).toBeOnTheScreen();
});
