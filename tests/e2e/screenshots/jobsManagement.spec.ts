import { createEmployer, findOpenJob, publishJob } from "../../support/hiring";
import { captureScreen, expect, openApp, test } from "../support";

const TITLE = "Wind Turbine Technician";

test("managed jobs", async ({ page, server }) => {
  const admin = await server.signInToDemo("premium-admin");
  const job = await findOpenJob(admin, TITLE);
  await openApp(page, admin, `/companies/${job.companyId}/console`);
  await page.getByText("Marine Coordinator").scrollIntoViewIfNeeded();
  await captureScreen(page, "jobs/managed", ["small"]);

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
  await expect(page.getByText("Fill in this field.")).toBeVisible();
  await captureScreen(page, "jobs/editor-invalid", ["small"]);

  await page.goto(`/jobs/${job.id}/edit`);
  await page.getByLabel("Days on").scrollIntoViewIfNeeded();
  await captureScreen(page, "jobs/editor-terms");

  await page.getByRole("button", { name: "Add an alternative to BOSIET" }).click();
  await page.getByRole("searchbox").fill("Tropical");
  await page.getByRole("radio", { name: "Tropical BOSIET" }).click();
  await captureScreen(page, "jobs/editor-certificates");
});
