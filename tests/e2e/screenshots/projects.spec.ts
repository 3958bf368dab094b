import { addProject } from "../../support/community";
import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";
import { clickButton, fillTextbox } from "../support/pageActions";

const PROJECTS_PATH = "/community?tab=projects";

test("finding and joining a project", async ({ page, server }) => {
  const releaseProjects = await holdRequests(page, "/projects");
  await openApp(page, await server.signInToDemo("member"), PROJECTS_PATH);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "projects/loading");

  await releaseProjects();
  await expect(page.getByText("Joined").first()).toBeVisible();
  await captureScreen(page, "projects/list", ["small", "desktop"]);

  await clickButton(page, /Leading edge erosion/);
  await expect(page.getByRole("button", { name: "Post options" })).toBeVisible();
  await captureScreen(page, "projects/detail", ["small", "desktop", "tall"]);

  await clickButton(page, "Join project");
  await clickButton(page, "Leave");
  await captureScreen(page, "projects/leave");

  await clickButton(page, "Cancel");
  await clickButton(page, "See all members");
  await expect(page.getByText("Callum Reid")).toBeVisible();
  await captureScreen(page, "projects/members");
});

test("managing a project", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/profile");
  const projectRow = page.getByRole("button", { name: /^Oil and gas to wind/ });
  await projectRow.scrollIntoViewIfNeeded();
  await captureScreen(page, "projects/on-profile");

  await projectRow.click();
  await expect(page.getByText("Callum Reid")).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, "projects/own-offline", ["small"]);

  await setOnline(page, true);
  await clickButton(page, "Edit");
  await expect(page.getByRole("textbox", { name: "Title" })).toBeVisible();
  await captureScreen(page, "projects/editor");

  await clickButton(page, "Close");
  await clickButton(page, "Project options");
  await clickButton(page, "Transfer ownership");
  await expect(page.getByText(/^Choose the new owner/)).toBeVisible();
  await captureScreen(page, "projects/transfer");

  await clickButton(page, /Callum Reid/);
  await captureScreen(page, "projects/transfer-confirmation");
});

test("linking a post", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/posts/new");
  await fillTextbox(page, "Post text", "The electrical chapter is ready for review.");
  await clickButton(page, "Link a project");
  await expect(page.getByRole("dialog").getByText(/^Oil and gas to wind/)).toBeVisible();
  await captureScreen(page, "projects/picker");

  await clickButton(page, /^Oil and gas to wind/);
  await captureScreen(page, "projects/composer");
});

test.describe("without projects", () => {
  test.use({ serverOptions: {} });

  test("failed and empty projects", async ({ page, server }) => {
    const restoreProjects = await failRequests(page, "/projects");
    await openApp(page, await server.createMember(), PROJECTS_PATH);
    await expect(page.getByText("That didn’t load")).toBeVisible();
    await captureScreen(page, "projects/error");

    await restoreProjects();
    await clickButton(page, "Retry");
    await expect(page.getByText("No projects yet")).toBeVisible();
    await captureScreen(page, "projects/empty");

    await clickButton(page, "Start a project");
    await clickButton(page, "Create project");
    await captureScreen(page, "projects/editor-invalid");
  });

  test("completed project", async ({ page, server }) => {
    const owner = await server.createMember({ name: "Owen Bevan" });
    const project = await addProject(owner, { category: "renewable_energy", status: "completed" });
    await openApp(page, await server.createMember(), `/projects/${project.id}`);
    await expect(page.getByText("No posts yet")).toBeVisible();
    await captureScreen(page, "projects/completed");
  });
});
