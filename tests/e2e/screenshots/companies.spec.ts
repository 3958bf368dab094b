import { createEmployer, findOpenJob } from "../../support/hiring";
import { captureScreen, expect, failRequests, holdRequests, openApp, test } from "../support";
import { clickButton, fillTextbox } from "../support/pageActions";

test("company pages", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  await openApp(page, member, "/search");
  await page.getByRole("tab", { name: "Companies" }).click();
  await expect(page.getByText("Clearwell Water")).toBeVisible();
  await captureScreen(page, "companies/search", ["small"]);

  await clickButton(page, /^Nordhav Wind/);
  await expect(page.getByText(/^We build and run/)).toBeVisible();
  await captureScreen(page, "companies/page-premium", ["small", "desktop"]);

  await clickButton(page, "Back");
  await clickButton(page, /^Lodestar Subsurface/);
  await expect(page.getByText(/^Forty geoscientists/)).toBeVisible();
  await captureScreen(page, "companies/page-free");
});

test("company page states", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const path = `/companies/${(await findOpenJob(member, "HV Cable Jointer")).companyId}`;
  const releaseRequests = await holdRequests(page, path);
  await openApp(page, member, path);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "companies/page-loading");
  await releaseRequests();

  await failRequests(page, path);
  await openApp(page, member, path);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "companies/page-error");

  await page.goto(`${path}/console`);
  await expect(page.getByText("You don’t have access")).toBeVisible();
  await captureScreen(page, "companies/console-forbidden");
});

test("premium console", async ({ page, server }) => {
  const admin = await server.signInToDemo("premium-admin");
  const { companyId } = await findOpenJob(admin, "Wind Turbine Technician");
  await openApp(page, admin, `/companies/${companyId}/console`);
  await expect(page.getByText("Wind Turbine Technician", { exact: true })).toBeVisible();
  await captureScreen(page, "companies/console", ["small", "desktop"]);

  await clickButton(page, "Plan");
  await expect(page.getByText("Past orders")).toBeVisible();
  await captureScreen(page, "companies/plan-premium");

  await clickButton(page, "Back");
  await clickButton(page, "Admins");
  await captureScreen(page, "companies/admins");

  await clickButton(page, "Back");
  await clickButton(page, "Edit page");
  await captureScreen(page, "companies/editor", ["tall"]);
});

test("new company", async ({ page, server }) => {
  const { admin, company } = await createEmployer(server, "Abyssal Survey");
  await openApp(page, admin, "/companies/new");
  await clickButton(page, "Create company");
  await captureScreen(page, "companies/new-invalid");

  await page.goto(`/companies/${company.id}/console`);
  await expect(page.getByText("No open jobs")).toBeVisible();
  await captureScreen(page, "companies/console-empty");

  await clickButton(page, "Verify");
  await captureScreen(page, "companies/verify");

  await clickButton(page, "Close");
  await clickButton(page, "Plan");
  await expect(page.getByText("What Premium adds")).toBeVisible();
  await captureScreen(page, "companies/plan-free", ["small"]);

  await clickButton(page, "Order Premium");
  await fillTextbox(page, "Billing address", "Rua do Cais 12\n4050-199 Porto");
  await captureScreen(page, "companies/order");

  await fillTextbox(page, "Billing email", "accounts@abyssal.example");
  await clickButton(page, "Place order");
  await expect(page.getByText("Waiting for payment", { exact: true })).toBeVisible();
  await captureScreen(page, "companies/plan-pending");
});

test("moderators' queues", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("moderator"), "/moderation/plan-orders");
  await expect(page.getByText("$1,990")).toBeVisible();
  await captureScreen(page, "companies/plan-orders", ["small"]);

  await page.goto("/moderation/verifications");
  await expect(page.getByRole("button", { name: "Verify Solstice Power" })).toBeVisible();
  await captureScreen(page, "companies/verifications");

  await clickButton(page, "Decline Solstice Power");
  await captureScreen(page, "companies/decline");
});
