import { addNumberedReplies, addReply, addThread } from "../support/community";
import { expect, openApp, test } from "./support";
import { clickButton, fillTextbox } from "./support/pageActions";

test.use({ serverOptions: {} });

test("a link in a reply opens in a new tab", async ({ page, server }) => {
  const member = await server.createMember();
  const thread = await addThread(member);
  const url = `${server.apiUrl}/health/ready`;
  await addReply(member, thread, `See ${url}`);
  await page.context().route(url, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await openApp(page, member, `/forum/threads/${thread.id}`);

  const newTab = page.context().waitForEvent("page");
  await page.getByRole("link", { name: url }).click();

  await expect(await newTab).toHaveURL(url);
  await expect(page).toHaveURL(`/forum/threads/${thread.id}`);
});

for (const replyCount of [15, 70]) {
  test(`a reply sent after ${replyCount} others scrolls into view`, async ({ page, server }) => {
    const member = await server.createMember();
    const thread = await addThread(member, { body: "A long question.\n".repeat(50) });
    await addNumberedReplies(member, thread, replyCount);
    await openApp(page, member, `/forum/threads/${thread.id}`);
    await expect(page.getByText("Reply 1", { exact: true })).toBeAttached();

    await fillTextbox(page, "Write a reply", "The last word");
    await clickButton(page, "Send reply");

    await expect(page.getByRole("textbox", { name: "Write a reply" })).toHaveValue("");
    await expect(page.getByText("The last word")).toBeInViewport();
  });
}

test("the browser's Back skips the editor of a created project", async ({ page, server }) => {
  await openApp(page, await server.createMember(), "/community?tab=projects");
  await clickButton(page, "New project");
  await fillTextbox(page, "Title", "Mooring study group");
  await clickButton(page, /^Category/);
  await page.getByRole("radio", { name: "Marine and offshore" }).click();
  await clickButton(page, "Create project");
  await expect(page.getByRole("heading", { name: "Mooring study group" })).toBeVisible();

  await page.goBack();

  await expect(page.getByRole("button", { name: /Mooring study group/ })).toBeVisible();
});
