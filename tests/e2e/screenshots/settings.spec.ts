import { createPasswordlessMember, createUnconfirmedMember } from "../../support/newAccounts";
import { captureScreen, expect, failRequests, openApp, setOnline, test } from "../support";
import { clickButton, fillTextbox } from "../support/pageActions";

test("settings", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/settings");
  await expect(page.getByText("Data saver")).toBeVisible();
  await captureScreen(page, "settings/index", ["small", "desktop", "tall"]);

  for (const [name, buttonName] of [
    ["appearance", /^Appearance/],
    ["other-devices", /^Sign out of other/],
    ["sign-out", "Sign out"],
  ] as const) {
    await clickButton(page, buttonName);
    await captureScreen(page, `settings/${name}`);
    await page.keyboard.press("Escape");
  }
});

test("settings with an unconfirmed address, offline", async ({ page, server }) => {
  await openApp(page, await createUnconfirmedMember(server, "noor@example.com"), "/settings");
  await expect(page.getByText("Confirm your email")).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, "settings/unconfirmed-offline");
});

test("password and email", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  await openApp(page, member, "/settings/password");
  await clickButton(page, "Save password");
  await captureScreen(page, "settings/password-invalid");

  await page.goto("/settings/email");
  await fillTextbox(page, "New email", "eilidh@example.com");
  await page.getByLabel("Password", { exact: true }).fill(member.password);
  await captureScreen(page, "settings/email");
  await clickButton(page, "Send code");
  await expect(page.getByRole("textbox", { name: "Code" })).toBeVisible();
  await captureScreen(page, "settings/email-code");

  await openApp(page, await createPasswordlessMember(server), "/settings/email");
  await expect(page.getByText(/has none yet/)).toBeVisible();
  await captureScreen(page, "settings/email-without-password");
});

test("feedback and deletion", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/settings/feedback");
  await page.getByRole("radio", { name: "Bug" }).click();
  await captureScreen(page, "settings/feedback");
  await fillTextbox(page, "Your message", "My CV upload stops at 80% on the rig’s Wi-Fi.");
  await failRequests(page, "/feedback");
  await clickButton(page, "Send");
  await expect(page.getByText(/temporarily unavailable/)).toBeVisible();
  await captureScreen(page, "settings/feedback-failed");

  await page.goto("/settings/delete-account");
  await expect(page.getByText("Deleted for good")).toBeVisible();
  await captureScreen(page, "settings/deletion");
  await clickButton(page, "Email me a code instead");
  await expect(page.getByRole("textbox", { name: "Code" })).toBeVisible();
  await captureScreen(page, "settings/deletion-code");
});

for (const name of ["terms", "privacy", "community-rules"]) {
  test(`legal page ${name}`, async ({ page }) => {
    await page.goto(`/legal/${name}`);
    await expect(page.getByRole("tab", { name: "Terms" })).toBeVisible();
    await captureScreen(page, `legal/${name}`, name === "privacy" ? ["desktop"] : []);
  });
}
