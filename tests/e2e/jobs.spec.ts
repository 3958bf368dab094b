import { findOpenJob } from "../support/hiring";
import { expect, openApp, test } from "./support";

test("the Jobs tab keeps its filters and its section over a reload", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/jobs");
  await page.getByRole("checkbox", { name: "Remote" }).click();
  await page.getByRole("tab", { name: "Saved" }).click();
  await expect(page).toHaveURL(/tab=saved/);

  await page.reload();

  await expect(page.getByRole("tab", { name: "Saved", selected: true })).toBeVisible();
  await page.getByRole("tab", { name: "Open jobs" }).click();
  await expect(page.getByRole("checkbox", { name: "Remote" })).toBeChecked();
});

test("the Search tab finds a job by its certificate", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const job = await findOpenJob(member, "Plant Inspector");
  await openApp(page, member, "/search");
  await page.getByRole("tab", { name: "Jobs" }).first().click();

  await page.getByRole("searchbox").fill("CSWIP 3.1");
  await page.getByText(job.title).click();

  await expect(page).toHaveURL(`/jobs/${job.id}`);
});
