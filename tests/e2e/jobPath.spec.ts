import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { waitForCode } from "../support/authMail";
import { createEmployer, publishJob, waitForApplicationLink } from "../support/hiring";
import { createUnconfirmedMember } from "../support/newAccounts";
import { CV_PATH, expect, openApp, test, type TestServer } from "./support";
import { clickButton, fillTextbox } from "./support/pageActions";

test.use({ serverOptions: {} });

const JOB_TITLE = "SCADA Engineer";
const COVER_NOTE = "I can start in April.";

/** Publishes four jobs, each of which only one of the four filters excludes. */
async function publishNearMatches(server: TestServer) {
  const employer = await createEmployer(server, "Brent Marine");
  const differences = [
    { category: "upstream" },
    { country: "NO" },
    { remote: false },
    { type: "internship" },
  ] as const;
  for (const difference of differences) {
    await publishJob(employer, { title: "Another job", remote: true, ...difference });
  }
}

async function chooseOption(page: Page, controlName: string, optionName: string) {
  await clickButton(page, controlName);
  if (controlName === "Country")
    await page.getByRole("dialog").getByRole("searchbox").fill(optionName);
  await page.getByRole("radio", { name: optionName }).click();
}

test("a job that one member publishes is found and applied for by another, and the admin opens the application from its mail", async ({
  page,
  server,
}) => {
  const admin = await createUnconfirmedMember(server);
  const applicant = await server.createMember({ name: "Eilidh Munro" });
  await publishNearMatches(server);

  await test.step("confirm the address and create a company", async () => {
    await openApp(page, admin, "/profile");
    await clickButton(page, /^Create a company page/);
    await clickButton(page, "Confirm my email");
    await clickButton(page, "I already have a code");
    await fillTextbox(page, "Code", await waitForCode(server, admin.email, "confirmEmail"));
    await clickButton(page, "Confirm email");
    await clickButton(page, "Continue");
    await fillTextbox(page, "Company name", "Nordhav Wind");
    await clickButton(page, "Create company");
  });

  await test.step("publish a job", async () => {
    await clickButton(page, "Post a job");
    await fillTextbox(page, "Job title", JOB_TITLE);
    await chooseOption(page, "Category", "Renewable energy");
    await page.getByRole("radio", { name: "Contract" }).click();
    await fillTextbox(page, "Description", "Monitor 212 turbines.");
    await chooseOption(page, "Country", "Germany");
    await page.getByRole("switch", { name: "Remote work" }).click();
    await clickButton(page, "Publish job");
    await expect(page.getByRole("button", { name: `Manage ${JOB_TITLE}` })).toBeVisible();
  });

  await test.step("find it with the four filters", async () => {
    await openApp(page, applicant, "/jobs");
    await expect(page.getByText("Another job").first()).toBeVisible();
    await chooseOption(page, "Category", "Renewable energy");
    await chooseOption(page, "Country", "Germany");
    await chooseOption(page, "Job type", "Contract");
    await page.getByRole("checkbox", { name: "Remote" }).click();
    await expect(page.getByText("Another job")).toHaveCount(0);
  });

  await test.step("apply with a PDF and a cover note", async () => {
    await page.getByText(JOB_TITLE).click();
    await clickButton(page, "Apply");
    const fileChooser = page.waitForEvent("filechooser");
    await clickButton(page, "Upload a PDF");
    await (await fileChooser).setFiles(CV_PATH);
    await expect(page.getByRole("radio", { name: "cv.pdf" })).toBeChecked();
    await fillTextbox(page, "Cover note", COVER_NOTE);
    await clickButton(page, "Send application");
    await expect(page.getByRole("button", { name: "Applied – submitted" })).toBeVisible();
  });

  await test.step("see it in My applications after a reload", async () => {
    await page.goto("/jobs");
    await page.getByRole("tab", { name: "My applications" }).click();
    await expect(page.getByRole("button", { name: /SCADA Engineer.*Submitted/ })).toBeVisible();
  });

  await test.step("open it as the admin, from the mail", async () => {
    await openApp(page, admin, (await waitForApplicationLink(server, admin.email)).href);
    await expect(page.getByText(COVER_NOTE)).toBeVisible();
    const download = page.waitForEvent("download");
    await clickButton(page, /^Open the CV/);
    expect(readFileSync(await (await download).path())).toEqual(readFileSync(CV_PATH));
  });
});
