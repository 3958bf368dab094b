import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";

for (const account of ["member", "premium-admin", "moderator"] as const) {
  test(`notifications of the ${account}`, async ({ page, server }) => {
    await openApp(page, await server.signInToDemo(account), "/notifications");
    await expect(page.getByRole("button", { name: / ago$/ }).first()).toBeVisible();
    await captureScreen(
      page,
      `notifications/${account}`,
      account === "member" ? ["small", "desktop"] : [],
    );
  });
}

test("notifications without data", async ({ page, server }) => {
  const member = await server.createMember();
  const releaseNotifications = await holdRequests(page, "/notifications");
  await openApp(page, member, "/notifications");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "notifications/loading");

  await releaseNotifications();
  await expect(page.getByText("You’re all caught up")).toBeVisible();
  await captureScreen(page, "notifications/empty");

  await failRequests(page, "/notifications");
  await openApp(page, member, "/notifications");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "notifications/error");
});

test("notification settings", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/settings/notifications");
  await expect(page.getByText("Your network")).toBeVisible();
  await captureScreen(page, "notifications/settings", ["small", "tall"]);

  await setOnline(page, false);
  await expect(page.getByRole("checkbox").first()).toBeDisabled();
  await captureScreen(page, "notifications/settings-offline");
});
