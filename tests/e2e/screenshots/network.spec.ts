import { searchPeople } from "@crewgrid/api-client";
import type { Page } from "@playwright/test";

import type { TestMember } from "../../support/TestServer";
import { captureScreen, expect, failRequests, holdRequests, openApp, test } from "../support";

async function openProfile(page: Page, viewer: TestMember, name: string): Promise<void> {
  const { data } = await searchPeople({ client: viewer.client, query: { q: name } });
  await openApp(page, viewer, `/members/${data.items[0]?.userId}`);
  await expect(page.getByRole("button", { name: `Message ${name}` })).toBeVisible();
}

test("connections", async ({ page, server }) => {
  await openApp(page, await server.signInToDemo("member"), "/connections");
  await expect(page.getByRole("button", { name: /^Rory Gallagher/ })).toBeVisible();
  await captureScreen(page, "network/received", ["small", "desktop"]);

  for (const [role, name, expectedText] of [
    ["radio", "Sent", "Sofía Muñoz"],
    ["tab", "Connections", "Ingrid Haugen"],
    ["tab", "Followers", "Luc Fabre"],
    ["tab", "Following", "Grace Wanjiru"],
    ["radio", "Companies", "Meridian Grid"],
  ] as const) {
    await page.getByRole(role, { name }).click();
    await expect(page.getByRole("button", { name: expectedText }).first()).toBeVisible();
    await captureScreen(page, `network/${name.toLowerCase()}`);
  }
});

test("empty lists and error", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/connections");
  await expect(page.getByText("No requests waiting")).toBeVisible();
  await captureScreen(page, "network/received-empty");

  const releaseRequests = await holdRequests(page, "/connections");
  await page.getByRole("tab", { name: "Connections" }).click();
  await captureScreen(page, "network/connections-loading");

  await releaseRequests();
  await expect(page.getByText("Build your crew")).toBeVisible();
  await captureScreen(page, "network/connections-empty");

  await failRequests(page, "/me/followers");
  await page.getByRole("tab", { name: "Followers" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "network/followers-error");
});

for (const [state, name] of Object.entries({
  stranger: "Callum Reid",
  connected: "Ingrid Haugen",
  incoming: "Rory Gallagher",
  outgoing: "Sofía Muñoz",
  cooldown: "Elena Popescu",
  "connections-only": "Isabelle Tremblay",
})) {
  test(`profile actions: ${state}`, async ({ page, server }) => {
    await openProfile(page, await server.signInToDemo("member"), name);
    await captureScreen(page, `network/profile-${state}`, state === "connected" ? ["small"] : []);
  });
}

test("blocking", async ({ page, server }) => {
  await openProfile(page, await server.signInToDemo("member"), "Carlos Ibarra");
  await page.getByRole("button", { name: "More options" }).first().click();
  await page.getByRole("button", { name: "Block Carlos Ibarra" }).click();
  await expect(page.getByText("Block Carlos Ibarra?")).toBeVisible();
  await captureScreen(page, "network/block");

  await page.getByRole("button", { name: "Block" }).click();
  await expect(page.getByText("Carlos Ibarra is blocked")).toBeVisible();
  await page.goto("/settings/blocked");
  const unblockButton = page.getByRole("button", { name: "Unblock Carlos Ibarra" });
  await expect(unblockButton).toBeVisible();
  await captureScreen(page, "network/blocked");

  await unblockButton.click();
  await expect(page.getByText("You haven’t blocked anyone")).toBeVisible();
  await expect(page.getByText("is no longer blocked")).toBeHidden();
  await captureScreen(page, "network/blocked-empty");
});

test("mutual connections", async ({ page, server }) => {
  await openProfile(page, await server.signInToDemo("member"), "Callum Reid");
  await page.getByRole("button", { name: "mutual connections" }).click();
  await expect(page.getByRole("button", { name: "Message Henrik Sæther" })).toBeVisible();
  await captureScreen(page, "network/mutual");
});
