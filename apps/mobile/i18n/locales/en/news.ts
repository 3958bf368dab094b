export const news = {
  allSources: "All sources",
  open: "Open in browser",
  share: "Share in a post",
  unavailable: "News unavailable, pull to retry.",
  emptyTitle: "No headlines yet",
  emptyMessage: "The latest energy news will appear here as it is published.",
} as const;
