import { createLinkedInArchive } from "../../support/createLinkedInArchive";
import { captureScreen, expect, holdRequests, openApp, setOnline, test } from "../support";
import { chooseFile } from "../support/chooseFile";
import { clickButton } from "../support/pageActions";

test("profile import", async ({ page, server }) => {
  const member = await server.createMember({ name: "Adaeze Obi" });
  await openApp(page, member, "/import");
  await expect(page.getByText("Bring your career with you")).toBeVisible();
  await captureScreen(page, "import/start", ["small", "desktop"]);

  await chooseFile(page, "Choose files", {
    name: "export.zip",
    type: "application/zip",
    content: "truncated",
  });
  await expect(page.getByText("Nothing to import")).toBeVisible();
  await captureScreen(page, "import/unreadable");

  await chooseFile(page, "Choose files", createLinkedInArchive());
  await expect(page.getByText("8 entries found")).toBeVisible();
  await captureScreen(page, "import/review", ["small", "desktop", "tall"]);

  await clickButton(page, "Discard import");
  await captureScreen(page, "import/discard");
  await clickButton(page, "Cancel");

  const releaseRequests = await holdRequests(page, "/me/import");
  await clickButton(page, "Import 6 entries");
  await captureScreen(page, "import/submitting");
  await releaseRequests();
  await expect(page.getByText("6 entries added to your profile")).toBeVisible();

  await openApp(page, member, "/import");
  await chooseFile(page, "Choose files", createLinkedInArchive());
  await expect(page.getByText("There is nothing new")).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, "import/repeated-offline");
});
