import { expect, openApp, test } from "./support";

test.use({ serverOptions: {}, timezoneId: "Pacific/Auckland" });

test("a date entered in Auckland reads the same in Chicago", async ({ page, browser, server }) => {
  const holder = await server.createMember();
  await openApp(page, holder, "/profile/certifications/new?catalogueId=opito-bosiet");
  await page.getByLabel("Issue date", { exact: true }).fill("2018-01-01");
  await page.getByLabel("Expiry date", { exact: true }).fill("2021-01-01");
  await expect(page.getByText("1 Jan 2021")).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Saved to your profile")).toBeVisible();

  const chicagoPage = await browser.newPage({ timezoneId: "America/Chicago" });
  await openApp(chicagoPage, await server.createMember(), `/members/${holder.id}`);

  await expect(chicagoPage.getByText("Expired 1 Jan 2021")).toBeVisible();
  await chicagoPage.close();
});

test("Copy link puts the profile's address on the clipboard", async ({ page, server, baseURL }) => {
  const member = await server.createMember();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, member, "/profile");

  await page.getByRole("button", { name: "Share profile" }).click();
  await page.getByRole("button", { name: "Copy link" }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${baseURL}/members/${member.id}`);
});
