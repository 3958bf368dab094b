import { createCertification, saveJob } from "@crewgrid/api-client";
import { focusManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { applyForJob, createEmployer, publishJob } from "../../../tests/support/hiring";
import { renderApp, setUpServer, type TestMember } from "./support";
import { layOutMessageList, sendMessages, startConversation } from "./support/chat";

const server = setUpServer();

/** The member opens only Home, leaves the app, and later starts it at `path` with no network. */
async function restartOffline(member: TestMember, path: string, cachedText: string) {
  const app = await renderApp(server, { member });
  await screen.findByText("Find people");
  focusManager.setFocused(false);
  await app.waitUntilStored(cachedText);

  app.device.network.setOnline(false);
  focusManager.setFocused(undefined);
  await app.restart(path);
}

describe("a screen that was never opened online", () => {
  it("shows the member's certificates", async () => {
    const member = await server.createMember();
    const body = { name: "Rope Rescue Refresher", issuer: "Brent Marine", issueDate: "2025" };
    await createCertification({ client: member.client, body });

    await restartOffline(member, "/profile", body.name);

    expect(await screen.findByText(body.name)).toBeOnTheScreen();
  });

  it("shows open jobs", async () => {
    const { title } = await publishJob(await createEmployer(server), { title: "Cable Jointer" });

    await restartOffline(await server.createMember(), "/jobs", title);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it("shows saved jobs", async () => {
    const member = await server.createMember();
    const { id, title } = await publishJob(await createEmployer(server));
    await saveJob({ client: member.client, path: { id } });

    await restartOffline(member, "/jobs?tab=saved", "listSavedJobs");

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it("shows applications", async () => {
    const member = await server.createMember();
    const job = await publishJob(await createEmployer(server));
    await applyForJob(member, job);

    await restartOffline(member, "/jobs?tab=applications", "listMyApplications");

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });

  it("shows a recent chat", async () => {
    const member = await server.createMember();
    const sender = await server.createMember();
    const conversationId = await startConversation(sender, member);
    await sendMessages(server, sender, conversationId, ["Check-in is at 05:30", "See you there"]);

    await restartOffline(member, `/messages/${conversationId}`, "Check-in is at 05:30");

    await layOutMessageList();
    expect(await screen.findByText("Check-in is at 05:30")).toBeOnTheScreen();
  });
});
