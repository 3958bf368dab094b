import { listApplicants } from "@crewgrid/api-client";

import { findOpenJob } from "../support/hiring";
import { expect, openApp, test, VIEWPORTS } from "./support";

test("a recruiter shortlists the fully certified among 300 applicants in six taps from Home", async ({
  page,
  server,
}) => {
  const recruiter = await server.signInToDemo("premium-admin");
  const job = await findOpenJob(recruiter, "Wind Turbine Technician");
  await openApp(page, recruiter, "/");

  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: /^Nordhav Wind.*Premium/ }).click();
  await page.getByRole("button", { name: /300 applicants/ }).click();
  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "Change status" }).click();
  await page.getByRole("radio", { name: "Shortlisted", exact: true }).click();

  await expect(page.getByText("10 applicants moved to Shortlisted")).toBeVisible();
  const query = { heldRequirements: "0,1,2,3" };
  const { data } = await listApplicants({ client: recruiter.client, path: { id: job.id }, query });
  expect(data.items.map(({ status }) => status)).toEqual(Array(10).fill("shortlisted"));
});

test("a wide window shows the chosen applicant beside the list", async ({ page, server }) => {
  const recruiter = await server.signInToDemo("premium-admin");
  const job = await findOpenJob(recruiter, "Wind Turbine Technician");
  await page.setViewportSize(VIEWPORTS.desktop);
  await openApp(page, recruiter, `/jobs/${job.id}/applicants`);

  await page.getByRole("button", { name: /^Jian Wu/ }).click();

  await expect(page.getByText("jian@crewgrid.test")).toBeInViewport();
  await expect(page.getByRole("checkbox", { name: "Select Owen Bevan" })).toBeInViewport();
});
