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

const QUEUE_PATH = "/moderation/reports";

test("moderation lists", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("moderator"), "/moderation");
  await expect(page.getByText("To review")).toBeVisible();
  await captureScreen(page, "moderation/index");

  for (const [name, buttonName, expectedText] of [
    ["feedback", /^Feedback/, "Duncan Macleod"],
    ["suspensions", /^Suspended/, "Max Profitt"],
    ["history", /^History/, "Amara Okafor hid a thread"],
  ] as const) {
    await clickButton(page, buttonName);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(page, `moderation/${name}`);
    await page.goBack();
  }
});

test("reports", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("moderator"), QUEUE_PATH);
  await expect(page.getByText("Roustabout, no experience needed")).toBeVisible();
  await captureScreen(page, "moderation/reports", ["small", "desktop", "tall"]);

  await clickButton(page, "Hide");
  await captureScreen(page, "moderation/hide");
  await clickButton(page, "Cancel");

  await clickButton(page, "Report options");
  await clickButton(page, "Suspend Victor Sterling");
  await captureScreen(page, "moderation/suspend");
  await page.keyboard.press("Escape");

  await page.getByRole("tab", { name: "Hidden" }).click();
  await expect(page.getByText("Max Profitt")).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, "moderation/reports-hidden-offline");
});

test.describe("without data", () => {
  test.use({ serverOptions: {} });

  test("reports states", async ({ page, server }) => {
    await openApp(page, await server.createMember(), QUEUE_PATH);
    await expect(page.getByText("You don’t have access")).toBeVisible();
    await captureScreen(page, "moderation/reports-forbidden");

    const moderator = await server.createModerator();
    const releaseRequests = await holdRequests(page, QUEUE_PATH);
    await openApp(page, moderator, QUEUE_PATH);
    await expect(page.getByRole("tab", { name: "Open" })).toBeVisible();
    await captureScreen(page, "moderation/reports-loading");
    await releaseRequests();
    await expect(page.getByText("No open reports")).toBeVisible();
    await captureScreen(page, "moderation/reports-empty");

    await failRequests(page, QUEUE_PATH);
    await openApp(page, moderator, QUEUE_PATH);
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await captureScreen(page, "moderation/reports-error");
  });

  test("empty moderation lists", async ({ page, server }) => {
    await openApp(page, await server.createModerator(), "/moderation");
    for (const [name, buttonName, expectedText] of [
      ["plan-orders", /^Premium orders/, "No orders waiting"],
      ["verifications", /^Verification/, "No requests waiting"],
      ["suspensions", /^Suspended/, "Nobody is suspended"],
      ["history", /^History/, "No decisions yet"],
      ["feedback", /^Feedback/, "No feedback yet"],
    ] as const) {
      await clickButton(page, buttonName);
      await expect(page.getByText(expectedText)).toBeVisible();
      await captureScreen(page, `moderation/${name}-empty`);
      await page.goBack();
    }
  });
});
