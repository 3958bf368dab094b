import { QueryClient } from "@tanstack/react-query";

import { applyFrameToCache } from "../liveQueries";

describe("applyFrameToCache", () => {
  it("is not overwritten by an older response that arrives later", async () => {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const queryKey = [{ _id: "getUnreadCounts" }];
    const response = queryClient.prefetchQuery({
      queryKey,
      queryFn: async () => ({ messages: 4, notifications: 0 }),
    });

    applyFrameToCache(queryClient, { type: "notification", count: 1 });
    await response;

    expect(queryClient.getQueryData(queryKey)).toEqual({ messages: 4, notifications: 1 });
  });
});
