import { captureScreen, expect, holdRequests, openApp, test } from "../support";

test("not found", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/no/such/page");
  await expect(page.getByText("There’s no such page")).toBeVisible();
  await captureScreen(page, "system/not-found", ["desktop"]);
});

test("splash screen", async ({ page }) => {
  await page.route("**/*.js", (route) => route.abort());
  await page.goto("/");
  await captureScreen(page, "system/splash");
});

test("crash screen", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  await holdRequests(page, "/me");
  // React logs the error that this test causes.
  await page.addInitScript(() => (console.error = () => {}));
  // The composer cannot render for a stored profile that has no categories.
  Object.assign(member.user.profile ?? {}, { categories: null });
  await openApp(page, member, "/posts/new");
  await expect(page.getByText("Your drafts are safe")).toBeVisible();
  await captureScreen(page, "system/crash");
});
