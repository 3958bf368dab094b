import { getJob, type JobContent, updateJob } from "@crewgrid/api-client";
import { screen } from "@testing-library/react-native";

import {
  createEmployer,
  createPremiumEmployer,
  type Employer,
  findOpenJob,
  publishJob,
} from "../../../tests/support/hiring";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const server = setUpServer();

function openConsole({ admin, company }: Employer) {
  return renderApp(server, { member: admin, path: `/companies/${company.id}/console` });
}

/** Opens a new job's screen as its admin, and chooses `actionName` from its menu. */
async function chooseAction(
  employer: Employer,
  actionName: string,
  overrides?: Partial<JobContent>,
) {
  const { id } = await publishJob(employer, overrides);
  await renderApp(server, { member: employer.admin, path: `/jobs/${id}` });
  await pressButton("Job options");
  await pressButton(actionName);
  return async () => (await getJob({ client: employer.admin.client, path: { id } })).data;
}

async function fillRequiredFields(title: string) {
  await pressButton("Post a job");
  await fillField("Job title", title);
  await pressButton("Category");
  await pressControl("radio", "Upstream");
  await pressButton("Country");
  await fillField("Search", "Norway");
  await pressControl("radio", "Norway");
}

describe("sponsoring", () => {
  it("shows a free company the premium-required notice and leaves its job unsponsored", async () => {
    const loadJob = await chooseAction(await createEmployer(server), "Sponsor");

    expect(await screen.findByText("Premium required")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Sponsor job" })).not.toBeOnTheScreen();
    expect((await loadJob()).sponsoredUntil).toBeNull();
  });

  it("can last until the premium plan expires", async () => {
    const loadJob = await chooseAction(await createPremiumEmployer(server), "Sponsor");

    await pressControl("radio", "Until your plan expires");
    await pressButton("Sponsor job");

    await screen.findByText("Sponsored");
    const job = await loadJob();
    expect(job.sponsoredUntil).toBe(job.management?.planExpiresAt);
  });
});

describe("the editor", () => {
  it("publishes a job with its terms and requirements", async () => {
    const employer = await createEmployer(server);
    await openConsole(employer);
    await fillRequiredFields("Toolpusher");
    await fillField("Description", "Run the rig at night.");
    await fillField("Days on", "14");
    await fillField("Days off", "28");
    await fillField("Start date", "2099-04-12");
    await fillField("Pay from", "72,000");
    await pressButton("Currency");
    await pressControl("radio", "Euro (EUR)");
    await pressControl("radio", "Year");
    await pressButton("Add a certificate");
    await fillField("Search", "BOSIET");
    await pressControl("radio", "BOSIET");
    await pressButton("Add an alternative to BOSIET");
    await fillField("Search", "Tropical");
    await pressControl("radio", "Tropical BOSIET");

    await pressButton("Publish job");

    await screen.findByRole("button", { name: "Manage Toolpusher" });
    expect(await findOpenJob(employer.admin, "Toolpusher")).toMatchObject({
      country: "NO",
      rotation: { daysOn: 14, daysOff: 28 },
      startDate: "2099-04-12",
      pay: { minAmount: 72_000, maxAmount: 72_000, currency: "EUR", period: "year" },
      certificationMatch: {
        requirements: [{ accepted: [{ id: "opito-bosiet" }, { id: "opito-t-bosiet" }] }],
      },
    });
  });

  it("saves a draft without a description", async () => {
    await openConsole(await createEmployer(server));
    await fillRequiredFields("Derrickhand");

    await pressButton("Save draft");

    await pressControl("radio", "Drafts 1");
    expect(await screen.findByText("Derrickhand")).toBeOnTheScreen();
  });

  it("keeps what was typed over a restart", async () => {
    const { admin, company } = await createEmployer(server);
    const path = `/jobs/new?companyId=${company.id}`;
    const app = await renderApp(server, { member: admin, path });
    await fillField("Job title", "Crane Operator");
    await app.waitUntilStored("Crane Operator");

    await app.restart(path);

    expect(await screen.findByDisplayValue("Crane Operator")).toBeOnTheScreen();
  });

  it("shows an edit on the job's screen", async () => {
    await chooseAction(await createEmployer(server), "Edit job");
    await fillField("Job title", "Senior Technician");

    await pressButton("Save changes");

    expect(await screen.findByText("Senior Technician")).toBeOnTheScreen();
  });

  it("keeps a change that was made elsewhere after it opened", async () => {
    const employer = await createEmployer(server);
    const loadJob = await chooseAction(employer, "Edit job");
    await fillField("Job title", "Senior Technician");
    const path = { id: (await loadJob()).id };
    await updateJob({ client: employer.admin.client, path, body: { location: "Emden" } });

    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(await loadJob()).toMatchObject({ title: "Senior Technician", location: "Emden" });
  });

  it("publishes a draft", async () => {
    const loadJob = await chooseAction(await createEmployer(server), "Edit job", {
      status: "draft",
    });

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect((await loadJob()).status).toBe("open");
  });

  it("shows the server's refusal of a past closing date on its field", async () => {
    await chooseAction(await createEmployer(server), "Edit job");
    await fillField("Closing date", "2020-01-01");

    await pressButton("Save changes");

    expect(await screen.findByText(/The closing date has passed/)).toBeOnTheScreen();
  });
});

describe("a job's menu", () => {
  it("reopens a closed job", async () => {
    const loadJob = await chooseAction(await createEmployer(server), "Close job");
    await pressButton("Close job");
    await screen.findByText("This job has closed");

    await pressButton("Job options");
    await pressButton("Reopen");
    await pressButton("Reopen job");

    await screen.findByText("Job reopened");
    expect((await loadJob()).status).toBe("open");
  });

  it("opens a duplicate as a draft in the editor", async () => {
    await chooseAction(await createEmployer(server), "Duplicate", { location: "Rostock" });

    await pressButton("Create draft");

    expect(await screen.findByText("Edit draft")).toBeOnTheScreen();
    expect(await screen.findByDisplayValue("Rostock")).toBeOnTheScreen();
  });

  it("deletes a draft after a confirmation", async () => {
    const employer = await createEmployer(server);
    const loadJob = await chooseAction(employer, "Delete draft", { status: "draft" });

    await pressButton("Delete draft");

    await screen.findByText("Draft deleted");
    await expect(loadJob()).rejects.toMatchObject({ response: { status: 404 } });
  });
});
