import { captureScreen, expect, openApp, test } from "../support";

test("not found", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/no/such/page");
  await expect(page.getByText("There’s no such page")).toBeVisible();
  await captureScreen(page, "system/not-found", ["desktop"]);
});
