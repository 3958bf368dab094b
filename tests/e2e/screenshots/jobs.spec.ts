import { createCertification } from "@crewgrid/api-client";

import { applyForJob, createEmployer, findOpenJob, publishJob } from "../../support/hiring";
import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";
import { clickButton } from "../support/pageActions";

const TITLE = "Wind Turbine Technician";

test("open jobs", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/jobs");
  await expect(page.getByText(TITLE)).toBeVisible();
  await captureScreen(page, "jobs/list", ["small", "desktop"]);

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("radio", { name: "Offshore" }).click();
  await captureScreen(page, "jobs/filters", ["small"]);

  await page.getByRole("button", { name: "Show jobs" }).click();
  await expect(page.getByText("HV Cable Jointer")).toBeVisible();
  await captureScreen(page, "jobs/filtered");

  await page.getByRole("searchbox").fill("astronaut");
  await expect(page.getByText("No jobs match")).toBeVisible();
  await captureScreen(page, "jobs/no-match");
});

test("list states", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const releaseRequests = await holdRequests(page, "/jobs");
  await openApp(page, member, "/jobs");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "jobs/loading");
  await releaseRequests();

  await failRequests(page, "/jobs");
  await openApp(page, member, "/jobs");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "jobs/error");
});

test("job", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  await openApp(page, member, `/jobs/${(await findOpenJob(member, TITLE)).id}`);
  await expect(page.getByText("Your certificates")).toBeVisible();
  await captureScreen(page, "jobs/detail", ["small", "desktop", "tall"]);

  await clickButton(page, "Job options");
  await clickButton(page, "Report job");
  await clickButton(page, "Send report");
  await captureScreen(page, "jobs/report-invalid", ["small"]);

  await page.goto(`/jobs/${member.id}`);
  await expect(page.getByText("This job isn’t available")).toBeVisible();
  await captureScreen(page, "jobs/unavailable");
});

test("job of an unverified company, with long names", async ({ page, server }) => {
  const employer = await createEmployer(server, "Transcontinental Deepwater Well Services Group");
  const job = await publishJob(employer, {
    title: "Senior Subsea Well Intervention and Completions Supervisor, Night Shift",
    location: "Santos Basin, via Rio de Janeiro",
    country: "BR",
    pay: { minAmount: 1_250_000, maxAmount: 1_480_000, currency: "NOK", period: "year" },
    requirements: [
      { acceptedIds: ["iwcf-4", "wellsharp-supervisor"] },
      { acceptedIds: ["opito-bosiet"] },
      { acceptedIds: ["opito-h2s"] },
    ],
  });
  const member = await server.createMember();
  for (const entry of [{ name: "FOET", expiryDate: "2024-05-31" }, { name: "H2S" }]) {
    const body = { ...entry, issuer: "OPITO", issueDate: "2020" };
    await createCertification({ client: member.client, body });
  }
  await openApp(page, member, "/jobs");
  await page.getByRole("searchbox").fill("supervisor");
  await expect(page.getByText("Drilling Supervisor, HPHT")).toBeVisible();
  await captureScreen(page, "jobs/list-long-names", ["small"]);

  await page.getByText(job.title).click();
  await expect(page.getByText("Company not verified")).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, "jobs/detail-offline");

  await setOnline(page, true);
  await applyForJob(member, job);
  await page.reload();
  await expect(page.getByText("Applied – submitted")).toBeVisible();
  await captureScreen(page, "jobs/detail-applied");
});

test("saved jobs and alerts", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/jobs?tab=saved");
  await expect(page.getByText("E&I Technician, FPSO")).toBeVisible();
  await captureScreen(page, "jobs/saved");

  await page.getByRole("button", { name: "Job alerts" }).click();
  await expect(page.getByRole("switch").first()).toBeVisible();
  await captureScreen(page, "jobs/alerts", ["small"]);

  await page.getByText("Renewable energy").click();
  await expect(page.getByText(TITLE)).toBeVisible();
  await captureScreen(page, "jobs/alert-matches");
});

test("no saved jobs or alerts", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/jobs?tab=saved");
  await expect(page.getByText("No saved jobs")).toBeVisible();
  await captureScreen(page, "jobs/saved-empty");

  await page.getByRole("button", { name: "Job alerts" }).click();
  await expect(page.getByText("No job alerts")).toBeVisible();
  await captureScreen(page, "jobs/alerts-empty");
});

test.describe("without data", () => {
  test.use({ serverOptions: {} });

  test("no open jobs", async ({ page, server }) => {
    await openApp(page, await server.createMember(), "/jobs");
    await expect(page.getByText("No open jobs yet")).toBeVisible();
    await captureScreen(page, "jobs/empty");
  });
});
