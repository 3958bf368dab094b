import { createEmployer, findOpenJob, publishJob } from "../../support/hiring";
import { hideContent, reportContent } from "../../support/moderation";
import { captureScreen, expect, openApp, test } from "../support";

const TITLE = "Wind Turbine Technician";

test("managed jobs", async ({ page, server }) => {
  const admin = await server.signInToDemo("premium-admin");
  const job = await findOpenJob(admin, TITLE);
  await openApp(page, admin, `/companies/${job.companyId}/console`);
  await page.getByRole("button", { name: `Manage ${TITLE}` }).click();
  await captureScreen(page, "jobs/manage-menu");

  await page.getByRole("button", { name: "Change sponsorship" }).click();
  await captureScreen(page, "jobs/sponsor", ["desktop"]);
});

test("job as its admin", async ({ page, server }) => {
  const employer = await createEmployer(server, "Skerry Tidal");
  const requirements = [{ acceptedIds: ["opito-bosiet", "gwo-ss"] }];
  const job = await publishJob(employer, { status: "draft", requirements });
  await openApp(page, employer.admin, `/jobs/${job.id}`);
  await expect(page.getByText("This is a draft")).toBeVisible();
  await captureScreen(page, "jobs/draft");

  await page.getByRole("button", { name: "Job options" }).click();
  await page.getByRole("button", { name: "Delete draft" }).click();
  await captureScreen(page, "jobs/delete-draft");
});

test("hidden job", async ({ page, server }) => {
  const employer = await createEmployer(server, "Fastnet Crewing");
  const { id } = await publishJob(employer);
  const reportId = await reportContent(await server.createMember(), "job", id);
  await hideContent(await server.signInToDemo("moderator"), reportId);
  await openApp(page, employer.admin, `/jobs/${id}`);
  await expect(page.getByText("Hidden by a moderator")).toBeVisible();
  await captureScreen(page, "jobs/hidden");
});

test("sponsoring on the free plan", async ({ page, server }) => {
  const admin = await server.signInToDemo("free-admin");
  await openApp(page, admin, `/jobs/${(await findOpenJob(admin, "Subsea Engineer")).id}`);
  await page.getByRole("button", { name: "Job options" }).click();
  await page.getByRole("button", { name: "Sponsor" }).click();
  await captureScreen(page, "jobs/premium-required");
});

test("editor", async ({ page, server }) => {
  const admin = await server.signInToDemo("premium-admin");
  const job = await findOpenJob(admin, TITLE);
  await openApp(page, admin, `/jobs/new?companyId=${job.companyId}`);
  await expect(page.getByLabel("Job title")).toBeVisible();
  await captureScreen(page, "jobs/editor-new", ["desktop"]);

  await page.getByRole("button", { name: "Publish job" }).click();
  await expect(page.getByText("Enter the job title.")).toBeVisible();
  await captureScreen(page, "jobs/editor-invalid", ["small"]);

  await page.goto(`/jobs/${job.id}/edit`);
  await page.getByLabel("Days on").scrollIntoViewIfNeeded();
  await captureScreen(page, "jobs/editor-terms");

  await page.getByRole("button", { name: "Add an alternative to BOSIET" }).click();
  await page.getByRole("searchbox").fill("Tropical");
  await page.getByRole("radio", { name: "Tropical BOSIET" }).click();
  await captureScreen(page, "jobs/editor-certificates");
});
