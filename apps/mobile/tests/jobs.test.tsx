import {
  createCertification,
  createSavedSearch,
  listSavedSearches,
  saveJob,
  sponsorJob,
  updateJob,
} from "@crewgrid/api-client";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { createEmployer, createPremiumEmployer, publishJob } from "../../../tests/support/hiring";
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  startServer,
  type TestMember,
} from "./support";

const TITLE = "Wind Turbine Technician";
const SEARCH_LABEL = "Role, company or certificate";
const REQUIREMENTS = [{ acceptedIds: ["opito-bosiet"] }, { acceptedIds: ["gwo-ss"] }];

/** The job list is shared by all members, so each test has a server of its own. */
async function setUpJob() {
  const server = await startServer();
  const employer = await createEmployer(server);
  const job = await publishJob(employer, { workSite: "offshore", requirements: REQUIREMENTS });
  return { server, employer, job, member: await server.createMember() };
}

async function addFoet({ client }: TestMember) {
  const body = { name: "FOET", issuer: "OPITO", issueDate: "2020", expiryDate: "2099-08" };
  await createCertification({ client, body });
}

async function waitUntilAbsent(text: string) {
  await waitFor(() => expect(screen.queryByText(text) === null).toBe(true));
}

describe("searching", () => {
  it("lists a premium company's sponsored job first, labelled Sponsored", async () => {
    const server = await startServer();
    const employer = await createPremiumEmployer(server);
    const { id } = await publishJob(employer, { title: "Blade Technician" });
    const body = { sponsoredUntil: addDays(Date.now(), 7).toISOString() };
    await sponsorJob({ client: employer.admin.client, path: { id }, body });
    await publishJob(employer, { title: "Cable Technician" });
    await publishJob(employer, { title: "Driller" });
    await renderApp(server, { member: await server.createMember(), path: "/jobs" });
    await screen.findByText("Driller");

    await fillField(SEARCH_LABEL, "technician");

    await waitUntilAbsent("Driller");
    const [firstCard, secondCard] = await screen.findAllByRole("button", { name: /Nordhav Wind/ });
    expect(firstCard).toHaveTextContent(/Blade Technician.*Sponsored/);
    expect(secondCard).toHaveTextContent(/Cable Technician/);
    expect(secondCard).not.toHaveTextContent(/Sponsored/);
  });

  it("narrows the list with the filters from the sheet", async () => {
    const { server, employer, member } = await setUpJob();
    await publishJob(employer, { title: "Planner", workSite: "office" });
    await renderApp(server, { member, path: "/jobs" });
    await screen.findByText("Planner");

    await pressButton("Filters");
    await pressControl("radio", "Offshore");
    await pressButton("Show jobs");

    await waitUntilAbsent("Planner");
    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it("hides a job with an unmet requirement under “I hold the certificates”", async () => {
    const { server, employer, member } = await setUpJob();
    await publishJob(employer, { title: "Deck Crew", requirements: REQUIREMENTS.slice(0, 1) });
    await addFoet(member);
    await renderApp(server, { member, path: "/jobs" });
    await screen.findByText("1 of 2 certificates");

    await pressControl("checkbox", "I hold the certificates");

    await waitUntilAbsent(TITLE);
    expect(await screen.findByText("Deck Crew")).toBeOnTheScreen();
  });

  it("offers all jobs when nothing matches", async () => {
    const { server, member } = await setUpJob();
    await renderApp(server, { member, path: "/jobs" });
    await fillField(SEARCH_LABEL, "astronaut");

    await pressButton("Show all jobs");

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });
});

describe("a job", () => {
  it("opens from its card before the server responds", async () => {
    const { server, job, member } = await setUpJob();
    const app = await renderApp(server, { member, path: "/jobs" });
    app.device.network.holdResponses(`GET /jobs/${job.id}`);

    await pressButton(/Nordhav Wind/);

    expect(await screen.findByText(job.description)).toBeOnTheScreen();
  });

  it("names the certificate that covers a requirement", async () => {
    const { server, job, member } = await setUpJob();
    await addFoet(member);

    await renderApp(server, { member, path: `/jobs/${job.id}` });

    expect(await screen.findByText("Covered by your FOET, until Aug 2099")).toBeOnTheScreen();
  });

  it("opens the profile's editor with a missing certificate filled in", async () => {
    const { server, job, member } = await setUpJob();
    await renderApp(server, { member, path: `/jobs/${job.id}` });

    await pressButton("Add GWO Sea Survival to your profile");

    expect(await screen.findByDisplayValue("GWO Sea Survival")).toBeOnTheScreen();
  });

  it("warns that its company is not verified", async () => {
    const { server, job, member } = await setUpJob();

    await renderApp(server, { member, path: `/jobs/${job.id}` });

    expect(await screen.findByText("Company not verified")).toBeOnTheScreen();
  });

  it("is shared as a link", async () => {
    const { server, job, member } = await setUpJob();
    const app = await renderApp(server, { member, path: `/jobs/${job.id}` });

    await pressButton("Share job");

    await waitFor(() =>
      expect(app.device.sharedLinks).toEqual([expect.stringContaining(`jobs/${job.id}`)]),
    );
  });

  it("disables Apply offline, with the reason", async () => {
    const { server, job, member } = await setUpJob();
    const app = await renderApp(server, { member, path: `/jobs/${job.id}` });
    await screen.findByText(TITLE);

    act(() => app.device.network.setOnline(false));

    expect(await screen.findByText("You’re offline. Reconnect to apply.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
  });

  it("leads to the open jobs once it has closed", async () => {
    const { server, employer, job, member } = await setUpJob();
    await publishJob(employer, { title: "Planner" });
    await updateJob({
      client: employer.admin.client,
      path: { id: job.id },
      body: { status: "closed" },
    });
    await renderApp(server, { member, path: `/jobs/${job.id}` });

    await pressButton("Browse open jobs");

    expect(await screen.findByText("Planner")).toBeOnTheScreen();
  });
});

describe("saved jobs", () => {
  it("are readable after a restart without a network", async () => {
    const { server, job, member } = await setUpJob();
    const app = await renderApp(server, { member, path: "/jobs?tab=saved" });
    await pressButton("Browse open jobs");
    await pressButton(`Save ${TITLE}`);
    await app.waitUntilStored('"saved":true');

    act(() => app.device.network.setOnline(false));
    await app.restart("/jobs?tab=saved");
    await pressButton(/Nordhav Wind/);

    expect(await screen.findByText(job.description)).toBeOnTheScreen();
  });

  it("keep a job whose removal failed", async () => {
    const { server, job, member } = await setUpJob();
    await saveJob({ client: member.client, path: { id: job.id } });
    const app = await renderApp(server, { member, path: "/jobs?tab=saved" });
    app.device.network.failRequests(`DELETE /jobs/${job.id}/save`);

    await pressButton(`Remove ${TITLE} from saved jobs`);

    await screen.findByText(/temporarily unavailable/);
    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });
});

describe("a job alert", () => {
  async function openAlerts() {
    const { server, employer, member } = await setUpJob();
    await publishJob(employer, { title: "Planner" });
    await createSavedSearch({ client: member.client, body: { q: "turbine" } });
    await renderApp(server, { member, path: "/jobs/alerts" });
    return member;
  }

  async function listSearches({ client }: TestMember) {
    return (await listSavedSearches({ client })).data.items;
  }

  it("is created from the current search", async () => {
    const { server, member } = await setUpJob();
    await renderApp(server, { member, path: "/jobs" });
    await pressControl("checkbox", "Remote");

    await pressButton("Create alert");

    await screen.findByRole("button", { name: "Alert on" });
    expect(await listSearches(member)).toMatchObject([{ filter: { q: null, remote: true } }]);
  });

  it("opens the jobs that it matches", async () => {
    await openAlerts();

    await pressButton("turbine");

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Planner")).not.toBeOnTheScreen());
  });

  it("is paused with its switch", async () => {
    const member = await openAlerts();

    fireEvent(await screen.findByLabelText("Alerts for turbine"), "valueChange", false);

    await waitFor(async () =>
      expect(await listSearches(member)).toMatchObject([{ alertsEnabled: false }]),
    );
  });

  it("is deleted after a confirmation", async () => {
    await openAlerts();

    await pressButton("Delete the alert for turbine");
    await pressButton("Delete");

    expect(await screen.findByText("No job alerts")).toBeOnTheScreen();
  });
});
