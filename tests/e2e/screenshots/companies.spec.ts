import { createEmployer, findOpenJob } from "../../support/hiring";
import { createUnconfirmedMember } from "../../support/newAccounts";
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

  await clickButton(page, "Back");
  await page.getByRole("searchbox").fill("Atlantis");
  await expect(page.getByText("No companies found")).toBeVisible();
  await captureScreen(page, "companies/search-empty");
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

  await clickButton(page, "Add an admin");
  await expect(page.getByRole("dialog").getByText("Callum Reid")).toBeVisible();
  await captureScreen(page, "companies/connection-picker", ["desktop"]);
  await clickButton(page, "Close");

  await clickButton(page, "Back");
  await clickButton(page, "Edit page");
  await captureScreen(page, "companies/editor", ["tall"]);
});

test("company form with an unconfirmed address", async ({ page, server }) => {
  await openApp(page, await createUnconfirmedMember(server, "noor@example.com"), "/companies/new");
  await expect(page.getByText("Confirm your email first")).toBeVisible();
  await captureScreen(page, "companies/new-unconfirmed");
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

  await fillTextbox(page, "Website", "abyssal.example");
  await fillTextbox(page, "Registration number", "509 442 013");
  await clickButton(page, "Request verification");
  await clickButton(page, "Plan");
  await expect(page.getByText("What Premium adds")).toBeVisible();
  await expect(page.getByText(/^Request sent/)).toBeHidden();
  await captureScreen(page, "companies/plan-free", ["small"]);

  await clickButton(page, "Order Premium");
  await fillTextbox(page, "Billing address", "Rua do Cais 12\n4050-199 Porto");
  await fillTextbox(page, "Billing email", "accounts@abyssal.example");
  await captureScreen(page, "companies/order");

  await clickButton(page, "Place order");
  await expect(page.getByText("Waiting for payment", { exact: true })).toBeVisible();
  await expect(page.getByText(/^Order placed/)).toBeHidden();
  await captureScreen(page, "companies/plan-pending");

  await clickButton(page, "Back");
  await captureScreen(page, "companies/console-pending");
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
