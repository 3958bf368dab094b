import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";
import { clickButton } from "../support/pageActions";

test("news", async ({ page, server }) => {
  const releaseNews = await holdRequests(page, "/news");
  await openApp(page, await server.signInToDemo("member"), "/?tab=news");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "news/loading");

  await releaseNews();
  await expect(page.getByRole("button", { name: "Open in browser" }).first()).toBeVisible();
  await captureScreen(page, "news/list", ["small", "desktop"]);

  await setOnline(page, false);
  await page.getByRole("radio", { name: "Grid & Water Review" }).click();
  await captureScreen(page, "news/filtered-offline");

  await setOnline(page, true);
  await clickButton(page, "Share in a post");
  await expect(page.getByRole("textbox", { name: "Post text" })).toBeVisible();
  await captureScreen(page, "news/share");
});

test.describe("without feeds", () => {
  test.use({ serverOptions: {} });

  test("failed and empty news", async ({ page, server }) => {
    const restoreNews = await failRequests(page, "/news");
    await openApp(page, await server.createMember(), "/?tab=news");
    await expect(page.getByText("News unavailable, pull to retry.")).toBeVisible();
    await captureScreen(page, "news/error");

    await restoreNews();
    await clickButton(page, "Retry");
    await expect(page.getByText("No headlines yet")).toBeVisible();
    await captureScreen(page, "news/empty");
  });
});
