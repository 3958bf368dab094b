import { createReportedPost, REPORTED_TEXT } from "../support/moderation";
import { expect, openApp, test, VIEWPORTS } from "./support";
import { clickButton } from "./support/pageActions";

test.use({ serverOptions: {}, viewport: VIEWPORTS.desktop });

test("the link to a post stops working once a moderator hides it", async ({ page, server }) => {
  const { reporter, moderator, post } = await createReportedPost(server);
  await openApp(page, moderator, "/notifications");

  await clickButton(page, /A new report is waiting/);
  await expect(page.getByText(REPORTED_TEXT).last()).toBeVisible();
  await clickButton(page, "Hide");
  await clickButton(page, "Hide post");
  await expect(page.getByText("No open reports")).toBeVisible();

  await openApp(page, reporter, `/posts/${post.id}`);
  await expect(page.getByText("This isn’t available")).toBeVisible();
});
