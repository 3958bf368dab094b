import { readFileSync } from "node:fs";

import { getApplication, updateApplication, updateJob } from "@crewgrid/api-client";
import { act, screen, waitFor } from "@testing-library/react-native";

import { CV_PATH } from "../../../tests/support/fixtureFiles";
import {
  applyForJob,
  createEmployer,
  createPremiumEmployer,
  publishJob,
  waitForApplicationLink,
} from "../../../tests/support/hiring";
import { t } from "../i18n";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const server = setUpServer();
const COVER_NOTE = "Twelve years on North Sea platforms.";

/** Opens a new job as a new member, and presses Apply. */
async function openApplyForm() {
  const employer = await createEmployer(server);
  const job = await publishJob(employer);
  const app = await renderApp(server, {
    member: await server.createMember(),
    path: `/jobs/${job.id}`,
  });
  await pressButton("Apply");
  return { app, employer, job };
}

async function fillApplication() {
  const fixture = await openApplyForm();
  await pressButton("Upload a PDF");
  await screen.findByRole("radio", { name: "cv.pdf", checked: true });
  await fillField("Cover note", COVER_NOTE);
  return fixture;
}

describe("applying", () => {
  it("replaces Apply with “Applied – submitted” when the member opens the job again", async () => {
    const { app, job } = await fillApplication();
    await pressButton("Send application");
    await screen.findByText("Application sent to Nordhav Wind");

    await app.restart(`/jobs/${job.id}`);

    expect(await screen.findByText("Applied – submitted")).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByRole("button", { name: "Apply" })).not.toBeOnTheScreen(),
    );
  });

  it("says what the company will see", async () => {
    await openApplyForm();

    expect(await screen.findByText(/your email and phone.*including medical/)).toBeOnTheScreen();
  });

  it("warns that the company is not verified", async () => {
    await openApplyForm();

    expect(await screen.findByText("Nordhav Wind isn’t verified")).toBeOnTheScreen();
  });

  it("keeps the CV and the cover note over a restart", async () => {
    const { app, job } = await fillApplication();

    await app.restart(`/jobs/${job.id}/apply`);

    expect(await screen.findByDisplayValue(COVER_NOTE)).toBeOnTheScreen();
    expect(await screen.findByRole("radio", { name: "cv.pdf" })).toBeChecked();
  });

  it("disables Send application offline", async () => {
    const { app } = await fillApplication();

    act(() => app.device.network.setOnline(false));

    expect(screen.getByRole("button", { name: "Send application" })).toBeDisabled();
  });

  it("names the cause and keeps the form when the job has closed meanwhile", async () => {
    const { employer, job } = await fillApplication();
    await updateJob({
      client: employer.admin.client,
      path: { id: job.id },
      body: { status: "closed" },
    });

    await pressButton("Send application");

    expect(await screen.findByText(/no longer taking applications/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(COVER_NOTE)).toBeOnTheScreen();
  });

  it("succeeds on a retry after its response was lost", async () => {
    const { app, job } = await fillApplication();
    const restoreResponses = app.device.network.loseResponses(`POST /jobs/${job.id}/applications`);
    await pressButton("Send application");
    await screen.findByText(t("system.errors.timeout"));
    restoreResponses();

    await pressButton("Send application");

    expect(await screen.findByText("Applied – submitted")).toBeOnTheScreen();
  });
});

describe("My applications", () => {
  async function openShortlistedApplication() {
    const employer = await createPremiumEmployer(server);
    const member = await server.createMember();
    const path = { id: (await applyForJob(member, await publishJob(employer))).id };
    await updateApplication({
      client: employer.admin.client,
      path,
      body: { status: "shortlisted" },
    });
    await renderApp(server, { member, path: "/jobs" });
    await pressControl("tab", "My applications");
    return { member, path };
  }

  it("shows the status history", async () => {
    await openShortlistedApplication();

    expect(await screen.findByText("Submitted")).toBeOnTheScreen();
    expect(screen.getByText("Shortlisted")).toBeOnTheScreen();
  });

  it("withdraws an application after a confirmation", async () => {
    const { member, path } = await openShortlistedApplication();

    await pressButton("Application options");
    await pressButton("Withdraw application");
    await pressButton("Withdraw");

    expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
    expect((await getApplication({ client: member.client, path })).data.shared).toBe(false);
  });
});

describe("an application that the admin of a free company opens from its mail", () => {
  async function openFromMail() {
    const employer = await createEmployer(server);
    const applicant = await server.createMember();
    await applyForJob(applicant, await publishJob(employer));
    const { pathname } = await waitForApplicationLink(server, employer.admin.email);
    return { applicant, app: await renderApp(server, { member: employer.admin, path: pathname }) };
  }

  it("opens the CV that was sent", async () => {
    const { app } = await openFromMail();

    await pressButton(/Open the CV/);

    await waitFor(() => expect(app.device.fileSystem.exportedFiles).toHaveLength(1));
    expect(app.device.fileSystem.exportedFiles[0]?.content.equals(readFileSync(CV_PATH))).toBe(
      true,
    );
  });

  it("shows the contact details", async () => {
    const { applicant } = await openFromMail();

    expect(await screen.findByText(applicant.email)).toBeOnTheScreen();
  });

  it("offers Premium in place of a status change", async () => {
    await openFromMail();

    expect(await screen.findByText("See Premium")).toBeOnTheScreen();
    expect(screen.queryByText("Change status")).not.toBeOnTheScreen();
  });
});
