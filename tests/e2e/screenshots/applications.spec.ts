import { applyForJob, createEmployer, findOpenJob, publishJob } from "../../support/hiring";
import { captureScreen, expect, holdRequests, openApp, setOnline, test } from "../support";
import { clickButton } from "../support/pageActions";

test("applying", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const job = await findOpenJob(member, "Solar O&M Technician");
  await openApp(page, member, `/jobs/${job.id}/apply`);
  await page.getByRole("radio", { name: /CV\.pdf/ }).click();
  await captureScreen(page, "applications/apply", ["small", "tall"]);

  await setOnline(page, false);
  await captureScreen(page, "applications/apply-offline");
});

test("first application, to a free company", async ({ page, server }) => {
  const employer = await createEmployer(server, "Skerry Tidal");
  const job = await publishJob(employer, { title: "Tidal Array Operator" });
  const applicant = await server.createMember({ name: "Ailsa Kerr" });
  await openApp(page, applicant, `/jobs/${job.id}/apply`);
  await clickButton(page, "Send application");
  await captureScreen(page, "applications/apply-invalid");

  const { id } = await applyForJob(applicant, job);
  await page.reload();
  await expect(page.getByText("You’ve already applied")).toBeVisible();
  await captureScreen(page, "applications/apply-refused");

  await openApp(page, employer.admin, `/applications/${id}`);
  await expect(page.getByText(applicant.email)).toBeVisible();
  await captureScreen(page, "applications/received-free");

  await page.goto(`/jobs/${job.id}`);
  await clickButton(page, "Job options");
  await clickButton(page, "Close job");
  await expect(page.getByText("Close this job?")).toBeVisible();
  await clickButton(page, "Close job");
  await expect(page.getByText("Tell the applicants?")).toBeVisible();
  await expect(page.getByText("Job closed")).toBeHidden();
  await captureScreen(page, "applications/closure-notice");
});

test("my applications", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/jobs");
  await page.getByRole("tab", { name: "My applications" }).click();
  await expect(page.getByText("Shortlisted")).toBeVisible();
  await captureScreen(page, "applications/mine", ["small"]);

  await page.getByText("Shortlisted").click();
  await captureScreen(page, "applications/own");

  await clickButton(page, "Withdraw application");
  await captureScreen(page, "applications/withdraw");

  await openApp(page, await server.createMember(), "/jobs");
  await page.getByRole("tab", { name: "My applications" }).click();
  await expect(page.getByText("No applications yet")).toBeVisible();
  await captureScreen(page, "applications/mine-empty");
});

test("applicant review", async ({ page, server }) => {
  const admin = await server.signInToDemo("premium-admin");
  const job = await findOpenJob(admin, "Wind Turbine Technician");
  await openApp(page, admin, `/jobs/${job.id}/applicants`);
  await expect(page.getByRole("checkbox", { name: "Select Marta Silva" })).toBeVisible();
  await captureScreen(page, "applications/applicants", ["small", "desktop"]);

  await clickButton(page, "Filter");
  await captureScreen(page, "applications/filter");

  await clickButton(page, /^Show/);
  await page.getByRole("checkbox", { name: "Select Marta Silva" }).click();
  await page.getByRole("checkbox", { name: "Select Jian Wu" }).click();
  await captureScreen(page, "applications/selection", ["small", "desktop"]);

  await clickButton(page, "Change status");
  await captureScreen(page, "applications/status");

  await page.keyboard.press("Escape");
  await clickButton(page, /^Marta Silva/);
  await expect(page.getByText("Private notes")).toBeVisible();
  await captureScreen(page, "applications/received", ["small", "tall"]);

  await clickButton(page, "Add a note");
  await captureScreen(page, "applications/note");
});

test("applicant review without applicants or Premium", async ({ page, server }) => {
  const premiumAdmin = await server.signInToDemo("premium-admin");
  const newJob = await findOpenJob(premiumAdmin, "Marine Coordinator");
  const releaseRequests = await holdRequests(page, `/jobs/${newJob.id}/applications`);
  await openApp(page, premiumAdmin, `/jobs/${newJob.id}/applicants`);
  await expect(page.getByRole("heading", { name: newJob.title })).toBeVisible();
  await captureScreen(page, "applications/applicants-loading");

  await releaseRequests();
  await expect(page.getByText("No applicants yet")).toBeVisible();
  await captureScreen(page, "applications/applicants-empty");

  const freeAdmin = await server.signInToDemo("free-admin");
  const freeJob = await findOpenJob(freeAdmin, "E&I Technician, FPSO");
  await openApp(page, freeAdmin, `/jobs/${freeJob.id}/applicants`);
  await expect(page.getByText("Applicant review needs Premium")).toBeVisible();
  await captureScreen(page, "applications/applicants-free");
});
