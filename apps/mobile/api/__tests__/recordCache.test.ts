import { QueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { createRecordCache } from "../recordCache";

const postSchema = z.object({ id: z.string(), likeCount: z.number() });
const firstPost = { id: "first", likeCount: 0 };
const secondPost = { id: "second", likeCount: 0 };

function setUpCache(dataByKey: Record<string, unknown>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(dataByKey).forEach(([key, data], index) =>
    queryClient.setQueryData([key], data, { updatedAt: index + 1 }),
  );
  return { queryClient, cache: createRecordCache(queryClient, postSchema, "id") };
}

function addLike(post: z.infer<typeof postSchema>) {
  return { ...post, likeCount: post.likeCount + 1 };
}

describe("updateRecord", () => {
  it("updates the copies in pages and in details", () => {
    const { queryClient, cache } = setUpCache({
      feed: { pages: [{ items: [firstPost] }] },
      detail: firstPost,
    });

    cache.updateRecord("first", addLike);

    const expectedPost = { id: "first", likeCount: 1 };
    expect(queryClient.getQueryData(["feed"])).toEqual({ pages: [{ items: [expectedPost] }] });
    expect(queryClient.getQueryData(["detail"])).toEqual(expectedPost);
  });

  it("keeps the identity of other records", () => {
    const { queryClient, cache } = setUpCache({ list: [firstPost, secondPost] });

    cache.updateRecord("first", addLike);

    expect(queryClient.getQueryData<object[]>(["list"])?.[1]).toBe(secondPost);
  });

  it("ignores an object of another type that has the same id", () => {
    const summary = { id: "first", title: "Summary" };
    const { queryClient, cache } = setUpCache({ summary });

    cache.updateRecord("first", addLike);

    expect(queryClient.getQueryData(["summary"])).toBe(summary);
  });

  it("does not change a query's age", () => {
    const { queryClient, cache } = setUpCache({ detail: firstPost });

    cache.updateRecord("first", addLike);

    expect(queryClient.getQueryState(["detail"])?.dataUpdatedAt).toBe(1);
  });
});

describe("findRecord", () => {
  it("returns the most recently fetched copy", () => {
    const newerCopy = { id: "first", likeCount: 7 };
    const { cache } = setUpCache({ older: [firstPost], newer: [newerCopy] });

    expect(cache.findRecord("first")).toBe(newerCopy);
  });
});

describe("removeRecord", () => {
  it("removes the record from lists", () => {
    const { queryClient, cache } = setUpCache({ list: { items: [firstPost, secondPost] } });

    cache.removeRecord("first");

    expect(queryClient.getQueryData(["list"])).toEqual({ items: [secondPost] });
  });

  it("removes the record's own query", () => {
    const { queryClient, cache } = setUpCache({ detail: firstPost });

    cache.removeRecord("first");

    expect(queryClient.getQueryData(["detail"])).toBeUndefined();
  });
});
