import { importProfile, updateProfile } from "@crewgrid/api-client";

import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";

const PROFILE_PATH = /^\/profiles\/[\w-]+$/;

test("own profile", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/profile");
  await expect(page.getByText("Lead E&I Technician")).toBeVisible();
  await captureScreen(page, "profiles/own", ["small", "desktop", "tall"]);

  await page.getByRole("button", { name: "Share profile" }).click();
  await captureScreen(page, "profiles/share");
  await page.getByRole("button", { name: "Close" }).first().click();

  await setOnline(page, false);
  await captureScreen(page, "profiles/own-offline");
});

test("empty profiles", async ({ page, server }) => {
  const newcomer = await server.createMember({ name: "Sam Okoro" });
  await openApp(page, newcomer, "/profile");
  await expect(page.getByText("Import your profile")).toBeVisible();
  await captureScreen(page, "profiles/own-empty", ["tall"]);

  await openApp(page, await server.signInToDemo("member"), `/members/${newcomer.id}`);
  await expect(page.getByText("Nothing here yet")).toBeVisible();
  await captureScreen(page, "profiles/member-empty");
});

test("another member's profile", async ({ page, server }) => {
  const viewer = await server.signInToDemo("member");
  const marta = await server.signIn({ email: "marta@crewgrid.test", password: viewer.password });
  await openApp(page, viewer, `/members/${marta.id}`);
  await expect(page.getByText(/^Self-declared/)).toBeVisible();
  await captureScreen(page, "profiles/member", ["small", "desktop", "tall"]);
});

test("long and right-to-left content", async ({ page, server }) => {
  const member = await server.createMember({ name: "عبد الرحمن بن محمد الهاشمي" });
  const headline =
    "Senior Commissioning and Start-up Superintendent for offshore substations, HVDC links and floating production facilities";
  await updateProfile({ client: member.client, body: { headline, availableFrom: "2020-01-01" } });
  const body = {
    certifications: [
      { name: "IWCF Well Intervention Pressure Control Level 3 or 4", expiryDate: "2021-05" },
      { name: "BOSIET", issuer: "OPITO" },
    ],
    experiences: Array.from({ length: 25 }, (_, index) => ({
      title: "مهندس تشغيل أول",
      employer: "中国海洋石油工程",
      startDate: `${2024 - index}`,
      endDate: `${2024 - index}`,
    })),
    hobbies: ["Falconry", "Long-distance open-water swimming", "Chess"],
  };
  await importProfile({ client: member.client, body });
  await openApp(page, member, "/profile");
  await expect(page.getByText("Show all 25")).toBeVisible();
  await captureScreen(page, "profiles/own-long", ["small", "tall"]);
});

test("loading, error and not found", async ({ page, server }) => {
  const member = await server.signInToDemo("member");
  const releaseRequests = await holdRequests(page, PROFILE_PATH);
  await openApp(page, member, "/profile");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "profiles/loading");
  await releaseRequests();

  await page.goto("/members/0b9a1c52-8f0e-4c3a-9d57-2f6f4f1f7c11");
  await expect(page.getByText("This profile isn’t available")).toBeVisible();
  await captureScreen(page, "profiles/not-found");

  await page.goto("/profile/hobbies/99");
  await expect(page.getByRole("heading", { level: 2 })).toBeVisible();
  await captureScreen(page, "profiles/entry-not-found");

  await failRequests(page, PROFILE_PATH);
  await openApp(page, member, "/profile");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "profiles/error");
});

test("header editor", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/profile/edit");
  await expect(page.getByLabel("Phone number")).toBeVisible();
  await captureScreen(page, "profiles/edit-header", ["tall"]);

  await setOnline(page, false);
  await captureScreen(page, "profiles/edit-header-offline");
});

test("experience editor", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/profile/experiences/new");
  await page.getByLabel("Job title").fill("Wind Turbine Technician");
  await page.getByLabel("Employer").fill("sk");
  await expect(page.getByRole("button", { name: "Skarv Offshore" })).toBeVisible();
  await captureScreen(page, "profiles/experience-suggestions");

  await page.getByRole("button", { name: "Skarv Offshore" }).click();
  await page.getByLabel("Start date", { exact: true }).fill("2020-05-01");
  await page.getByLabel("End date", { exact: true }).fill("2019-02-01");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "profiles/experience-invalid", ["small", "desktop"]);

  await page.goto("/profile");
  await page.getByRole("button", { name: /Lead E&I Technician/ }).click();
  await page.getByRole("button", { name: "Delete experience" }).click();
  await captureScreen(page, "profiles/experience-delete");
});

test("certification editor", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/profile/certifications/new");
  await page.getByLabel("Certificate", { exact: true }).fill("survival");
  await expect(page.getByRole("button", { name: /^BOSIET/ })).toBeVisible();
  await captureScreen(page, "profiles/certification-suggestions");

  await page.getByRole("button", { name: "Browse the catalogue" }).click();
  await captureScreen(page, "profiles/certification-catalogue");

  await page.getByRole("searchbox").fill("oguk");
  await page.getByRole("radio", { name: "OEUK Offshore Medical" }).click();
  await page.getByLabel("Issue date", { exact: true }).fill("2026-09-24");
  await captureScreen(page, "profiles/certification-medical", ["small"]);
});

for (const section of [
  "educations",
  "trainings",
  "competencies",
  "languages",
  "hobbies",
  "goals",
]) {
  test(`${section} editor`, async ({ page, server }) => {
    await openApp(page, await server.signInToDemo("member"), `/profile/${section}/new`);
    await expect(page.getByRole("button", { name: "Save" })).toBeVisible();
    await captureScreen(page, `profiles/edit-${section}`);
  });
}
