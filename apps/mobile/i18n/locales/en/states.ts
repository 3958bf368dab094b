export const states = {
  loading: "Loading",
  loadingMore: "Loading more",
  offline: {
    title: "Offline",
    savedAt: " · showing what was saved {{age}}",
    noData: " · check your connection",
    writeDisabled: "You’re offline. Reconnect to do this.",
    formDisabled: "You’re offline. You can send this when you reconnect.",
    emptyTitle: "You’re offline",
    emptyMessage: "This isn’t saved on your device yet. It will load when you reconnect.",
  },
  error: {
    title: "That didn’t load",
    refreshFailed: "Couldn’t refresh. Showing what was saved.",
    nextPageFailed: "Couldn’t load more.",
  },
  notFound: {
    title: "This isn’t available",
    message: "It may have been deleted or hidden, or the link may be wrong.",
    action: "Go back",
  },
  forbidden: { title: "You don’t have access" },
  hidden: {
    title: "Hidden by a moderator",
    message: "Only its author and moderators see it.",
  },
} as const;
