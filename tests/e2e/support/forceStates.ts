import type { Page, Route } from "@playwright/test";

import { API_PREFIX } from "./serveWebExport";

/** An API path without its query string, such as `/feed`, or a pattern for one. */
type ApiPath = string | RegExp;

type Restore = () => Promise<void>;

async function interceptRequests(
  page: Page,
  apiPath: ApiPath,
  handleRoute: (route: Route) => unknown,
): Promise<Restore> {
  function isMatch({ pathname }: URL): boolean {
    const path = pathname.slice(API_PREFIX.length);
    return (
      pathname.startsWith(`${API_PREFIX}/`) &&
      (typeof apiPath === "string" ? path === apiPath : apiPath.test(path))
    );
  }
  await page.route(isMatch, handleRoute);
  return () => page.unroute(isMatch, handleRoute);
}

/** Forces a loading or submitting state. Calling the result lets the requests continue. */
export async function holdRequests(page: Page, apiPath: ApiPath): Promise<Restore> {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  // The handler stays installed, because a request that arrives during `unroute` can stay pending.
  await interceptRequests(page, apiPath, (route) => release.then(() => route.fallback()));
  return async () => releaseRequests();
}

/** Forces an error state, until the result is called. */
export function failRequests(page: Page, apiPath: ApiPath, status = 503): Promise<Restore> {
  return interceptRequests(page, apiPath, (route) => route.fulfill({ status }));
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.context().setOffline(!isOnline);
}
