export const system = {
  linkCopied: "Link copied",
  fileSaved: "Saved {{name}}",
  notificationChannel: "Messages and activity",
  errors: {
    timeout: "Crewgrid is taking too long to answer. Check your connection and try again.",
    unreachable: "Can’t reach Crewgrid. Check your connection and try again.",
    unavailable: "Crewgrid is temporarily unavailable. Try again in a moment.",
    unexpected: "Something went wrong. Try again.",
    noBrowser: "No browser on this device could open that link.",
    unreadableImage: "That file couldn’t be read as a photo. Choose a JPEG or PNG.",
    missingAttachment: "{{name}} is no longer on this device. Remove it and add it again.",
  },
  notFound: {
    header: "Not found",
    title: "There’s no such page",
    message: "This link doesn’t lead anywhere in Crewgrid. It may be mistyped or out of date.",
    action: "Go to Home",
  },
  crash: {
    title: "Something went wrong",
    message: "Crewgrid couldn’t show this screen. Your drafts are safe.",
    action: "Try again",
  },
} as const;
