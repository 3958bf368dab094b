import { readFile } from "node:fs/promises";

import { expect, openApp, test } from "./support";
import { clickButton } from "./support/pageActions";

test.use({ serverOptions: {} });

test("Download my data downloads a JSON file", async ({ page, server }) => {
  const member = await server.createMember();
  await openApp(page, member, "/settings");

  const download = page.waitForEvent("download");
  await clickButton(page, /^Download my data/);

  const content = await readFile(await (await download).path(), "utf8");
  expect(JSON.parse(content).account.email).toBe(member.email);
});

test("the dark appearance overrides a light system", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/settings");

  await clickButton(page, /^Appearance/);
  await page.getByRole("radio", { name: "Dark" }).click();

  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(15, 23, 42)");
});

test("deleting the account leads to the welcome page", async ({ page, server }) => {
  const member = await server.createMember();
  await openApp(page, member, "/settings");

  await clickButton(page, "Delete account");
  await page.getByLabel("Password", { exact: true }).fill(member.password);
  await clickButton(page, "Delete my account");

  await expect(page).toHaveURL("/welcome");
});

test("a visitor can read the privacy policy before signing up", async ({ page }) => {
  await page.goto("/sign-up");

  await page.getByRole("link", { name: "privacy policy" }).click();

  await expect(page.getByRole("heading", { name: "What we store" })).toBeVisible();
});
