import { dehydrate, QueryClient } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { MAX_CACHE_BYTES, serializeCache } from "../queryPersistence";

const USER_ID = "own-id";
const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;
/** Two of these fit in the cache. Each character takes three bytes in UTF-8. */
const LARGE_TEXT = "油".repeat((MAX_CACHE_BYTES * 0.4) / 3);

/** `entries` are in the order in which they were fetched. */
function serializeEntries(entries: [parameters: object, data: unknown][]) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([parameters, data], index) =>
    queryClient.setQueryData([parameters], data, { updatedAt: index + 1 }),
  );
  return serializeCache({ timestamp: 1, buster: "", clientState: dehydrate(queryClient) }, USER_ID);
}

function listStoredQueries(json: string) {
  return (JSON.parse(json) as PersistedClient).clientState.queries;
}

function createProfileEntry(userId: string): [object, string] {
  return [{ _id: "getProfile", path: { userId } }, LARGE_TEXT];
}

it("fits in one Android storage entry", () => {
  const json = serializeEntries(["a", "b", "c", "d", "e"].map(createProfileEntry));

  expect(Buffer.byteLength(json)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

it("drops the least recently fetched query first", () => {
  const json = serializeEntries(["oldest", "middle", "newest"].map(createProfileEntry));

  expect(listStoredQueries(json).map(({ queryKey }) => queryKey[0])).toMatchObject([
    { path: { userId: "newest" } },
    { path: { userId: "middle" } },
  ]);
});

it("keeps the member's own profile in preference to newer queries", () => {
  const json = serializeEntries([USER_ID, "middle", "newest"].map(createProfileEntry));

  expect(listStoredQueries(json).map(({ queryKey }) => queryKey[0])).toMatchObject([
    { path: { userId: USER_ID } },
    { path: { userId: "newest" } },
  ]);
});

it("stores only the first page of a list", () => {
  const json = serializeEntries([
    [{ _id: "getFeed" }, { pages: ["first", "second"], pageParams: [null, "cursor"] }],
  ]);

  expect(listStoredQueries(json)[0]?.state.data).toEqual({ pages: ["first"], pageParams: [null] });
});
