import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";

test("suggestions and results", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/search");
  await expect(page.getByText("Callum Reid")).toBeVisible();
  await captureScreen(page, "search/suggested", ["small", "desktop"]);

  await page.getByRole("searchbox").fill("technician");
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByText("Suggested", { exact: true })).toBeHidden();
  await expect(page.getByRole("button", { name: /Technician/ }).first()).toBeVisible();
  await captureScreen(page, "search/results");

  await page.getByRole("searchbox").fill("astronaut");
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByText("No one found")).toBeVisible();
  await captureScreen(page, "search/no-results");

  await page.getByRole("button", { name: "Clear search" }).click();
  await expect(page.getByText("Recent searches")).toBeVisible();
  await captureScreen(page, "search/recent");

  await page.goto("/search?tab=jobs&q=technician");
  await expect(page.getByText("E&I Technician, FPSO")).toBeVisible();
  await captureScreen(page, "search/jobs");
});

test("suggestions for a new member", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/search");
  await expect(page.getByText("Find your old crew")).toBeVisible();
  await expect(page.getByText(/^Also in/).first()).toBeVisible();
  await captureScreen(page, "search/suggested-new-member");
});

test("filters", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/search");
  await page.getByRole("button", { name: "Employer" }).click();
  const option = page.getByRole("dialog").getByText("Brent Marine");
  await expect(option).toBeVisible();
  await captureScreen(page, "search/employer-filter");

  await option.click();
  await expect(page.getByText("Graham Petrie")).toBeAttached();
  await captureScreen(page, "search/filtered");
});

test("people of a school", async ({ page, server }) => {
  await openApp(
    page,
    await server.signInToDemo("member"),
    "/people?school=Granite%20City%20College",
  );
  await expect(page.getByRole("button", { name: /^Noor Al-Sayed/ })).toBeVisible();
  await captureScreen(page, "search/people");

  await page.goto("/people?employer=Atlantis%20Drilling");
  await expect(page.getByText("No one found")).toBeVisible();
  await captureScreen(page, "search/people-empty");
});

test("loading, offline and error", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const releaseRequests = await holdRequests(page, "/suggestions");
  await openApp(page, member, "/search");
  await expect(page.getByText("Suggested")).toBeVisible();
  await captureScreen(page, "search/loading");

  await releaseRequests();
  await expect(page.getByText("Callum Reid")).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, "search/offline");

  await setOnline(page, true);
  await failRequests(page, "/search/people");
  await page.getByRole("searchbox").fill("technician");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "search/error");
});
