import type { Page } from "@playwright/test";

import { createAuthenticationStore } from "../../../apps/mobile/stores/authentication";
import { createMemoryStore } from "../../../apps/mobile/tests/support/createMemoryStore";
import type { TestMember } from "../../support/TestServer";

/** Loads `url` with `member` signed in, and with no cache or drafts. `url` is usually a path. */
export async function openApp(page: Page, member: TestMember, url = "/"): Promise<void> {
  const storage = createMemoryStore();
  createAuthenticationStore({ storage, tokenStore: storage }).getState().startSession(member);

  // A static file gives access to the origin's localStorage without starting the app.
  const origin = URL.canParse(url) ? new URL(url).origin : "";
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...storage.entries],
  );
  await page.goto(url);
}
