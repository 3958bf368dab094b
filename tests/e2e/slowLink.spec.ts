import { expect, openApp, test } from "./support";

const MAX_FEED_PAGE_BYTES = 8_000;

test("a full feed page is at most 8 KB on the wire", async ({ page, server }) => {
  const pendingResponse = page.waitForResponse("/api/feed");

  await openApp(page, await server.signInToDemo("member"));

  const response = await pendingResponse;
  const { responseBodySize, responseHeadersSize } = await response.request().sizes();
  expect((await response.json()).items).toHaveLength(20);
  expect(responseBodySize + responseHeadersSize).toBeLessThanOrEqual(MAX_FEED_PAGE_BYTES);
});

test("a chat opens after a failed download of its code", async ({ page, server }) => {
  await page.route(/gestureViews/, (route) => route.abort(), { times: 1 });
  await openApp(page, await server.signInToDemo("member"), "/messages");

  await page.getByRole("button", { name: /with Callum Reid/ }).click();

  await expect(page.getByTestId("GC_WRAPPER")).toBeVisible();
});
