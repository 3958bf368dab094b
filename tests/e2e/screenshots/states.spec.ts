import {
  captureScreen,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOnline,
  test,
} from "../support";

const EVERY_API_PATH = /^\//;
/** No request reaches the server, so the record does not need to exist. */
const ID = "01900000-0000-7000-8000-000000000000";

/** Every screen that loads data. The spec of each feature captures its other states. */
const PATHS_BY_SCREEN_NAME = {
  feed: "/",
  news: "/?tab=news",
  post: `/posts/${ID}`,
  "post-editor": `/posts/${ID}/edit`,
  posts: `/posts?authorId=${ID}`,
  suggestions: "/search",
  "people-search": "/search?q=wind",
  "job-search": "/search?tab=jobs&q=wind",
  "company-search": "/search?tab=companies&q=wind",
  "project-search": "/search?tab=projects&q=wind",
  people: "/people?employer=Brent%20Marine",
  requests: "/connections?tab=requests",
  connections: "/connections?tab=connections",
  following: "/connections?tab=following",
  followers: "/connections?tab=followers",
  "mutual-connections": `/connections/mutual/${ID}`,
  member: `/members/${ID}`,
  profile: "/profile",
  "profile-editor": "/profile/edit",
  "section-editor": `/profile/experiences/${ID}`,
  import: "/import",
  passport: "/passport",
  "passport-preview": "/passport/preview",
  jobs: "/jobs",
  "saved-jobs": "/jobs?tab=saved",
  "my-applications": "/jobs?tab=applications",
  job: `/jobs/${ID}`,
  "job-editor": `/jobs/${ID}/edit`,
  "job-alerts": "/jobs/alerts",
  "job-alert": `/jobs/alerts/${ID}`,
  apply: `/jobs/${ID}/apply`,
  applicants: `/jobs/${ID}/applicants`,
  application: `/applications/${ID}`,
  company: `/companies/${ID}`,
  "company-editor": `/companies/${ID}/edit`,
  console: `/companies/${ID}/console`,
  admins: `/companies/${ID}/admins`,
  plan: `/companies/${ID}/plan`,
  order: `/companies/${ID}/order`,
  verification: `/companies/${ID}/verify`,
  forum: "/community",
  "forum-category": "/forum/categories/upstream",
  thread: `/forum/threads/${ID}`,
  "thread-editor": `/forum/threads/${ID}/edit`,
  projects: "/community?tab=projects",
  "member-projects": `/projects?memberId=${ID}`,
  project: `/projects/${ID}`,
  "project-editor": `/projects/${ID}/edit`,
  "project-members": `/projects/${ID}/members`,
  "project-transfer": `/projects/${ID}/transfer`,
  messages: "/messages",
  "new-message": "/messages/new",
  chat: `/messages/${ID}`,
  notifications: "/notifications",
  "notification-settings": "/settings/notifications",
  "blocked-members": "/settings/blocked",
  moderation: "/moderation",
  reports: "/moderation/reports",
  "plan-orders": "/moderation/plan-orders",
  "verification-requests": "/moderation/verifications",
  suspensions: "/moderation/suspensions",
  feedback: "/moderation/feedback",
  "moderation-history": "/moderation/history",
};

test.use({ serverOptions: {} });
test.describe.configure({ mode: "parallel" });

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN_NAME)) {
  test(`${screenName} without data`, async ({ page, server }) => {
    const moderator = await server.createModerator();
    await holdRequests(page, EVERY_API_PATH);
    await openApp(page, moderator, path);
    await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
    await captureScreen(page, `states/${screenName}-loading`);

    await failRequests(page, EVERY_API_PATH);
    await page.reload();
    await expect(page.getByRole("button", { name: "Retry" }).first()).toBeVisible();
    await captureScreen(page, `states/${screenName}-error`);

    await setOnline(page, false);
    await expect(page.getByText("Offline", { exact: true }).last()).toBeVisible();
    await captureScreen(page, `states/${screenName}-offline`);
  });
}
