import { expect, openApp, test } from "./support";

test.beforeEach(async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/search");
  await page.getByRole("searchbox").pressSequentially("remotely operated vehicle");
  await expect(page).toHaveURL(/vehicle/);
});

test("a search survives a reload", async ({ page }) => {
  await page.reload();

  await expect(page.getByRole("searchbox")).toHaveValue("remotely operated vehicle");
  await expect(page.getByText("ROV Pilot Technician")).toBeVisible();
});

test("the browser's back button returns from a profile to the results", async ({ page }) => {
  await page.getByText("Marta Silva").click();
  await expect(page).toHaveURL(/members/);

  await page.goBack();

  await expect(page.getByRole("searchbox")).toHaveValue("remotely operated vehicle");
});
