import { readFileSync } from "node:fs";

import { createEmployer, publishJob } from "../../support/hiring";
import { captureScreen, CV_PATH, expect, holdRequests, openApp, test } from "../support";
import { chooseFile } from "../support/chooseFile";

test.use({ serverOptions: {} });

test("cv field", async ({ page, server }) => {
  const job = await publishJob(await createEmployer(server));
  const cv = {
    name: "Adaeze Obi offshore CV.pdf",
    type: "application/pdf",
    content: readFileSync(CV_PATH),
  };
  await openApp(page, await server.createMember(), `/jobs/${job.id}/apply`);

  const releaseRequests = await holdRequests(page, "/media");
  await chooseFile(page, "Upload a PDF", cv);
  await expect(page.getByRole("button", { name: "Cancel upload" })).toBeVisible();
  await captureScreen(page, "cvs/uploading");
  await releaseRequests();
  await expect(page.getByRole("radio", { name: cv.name })).toBeChecked();

  await chooseFile(page, "Upload a PDF", { ...cv, content: "Plain text" });
  await expect(page.getByText("That CV wasn’t attached")).toBeVisible();
  await captureScreen(page, "cvs/refused");

  await page.getByRole("button", { name: "Options for" }).click();
  await page.getByRole("button", { name: "Remove" }).click();
  await expect(page.getByText("Remove this CV?")).toBeVisible();
  await captureScreen(page, "cvs/remove");
});
