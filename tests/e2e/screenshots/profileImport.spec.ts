import { createLinkedInArchive } from "../../support/createLinkedInArchive";
import { captureScreen, expect, openApp, setOnline, test } from "../support";
import { chooseFile } from "../support/chooseFile";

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
  await page.getByRole("button", { name: "Import 6 entries" }).click();
  await expect(page.getByText("6 entries added to your profile")).toBeVisible();

  await openApp(page, member, "/import");
  await chooseFile(page, "Choose files", createLinkedInArchive());
  await expect(page.getByText("There is nothing new")).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, "import/repeated-offline");
});
