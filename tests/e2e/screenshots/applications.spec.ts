import { findOpenJob } from "../../support/hiring";
import { captureScreen, expect, openApp, setOnline, test } from "../support";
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
});

test("applicant review without applicants or Premium", async ({ page, server }) => {
  const premiumAdmin = await server.signInToDemo("premium-admin");
  const newJob = await findOpenJob(premiumAdmin, "Marine Coordinator");
  await openApp(page, premiumAdmin, `/jobs/${newJob.id}/applicants`);
  await expect(page.getByText("No applicants yet")).toBeVisible();
  await captureScreen(page, "applications/applicants-empty");

  const freeAdmin = await server.signInToDemo("free-admin");
  const freeJob = await findOpenJob(freeAdmin, "E&I Technician, FPSO");
  await openApp(page, freeAdmin, `/jobs/${freeJob.id}/applicants`);
  await expect(page.getByText("Applicant review needs Premium")).toBeVisible();
  await captureScreen(page, "applications/applicants-locked");
});
