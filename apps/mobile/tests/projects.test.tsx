import { getProject } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { addProject, addProjectMember, hideContent } from "../../../tests/support/community";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const server = setUpServer();

async function createOwnerWithProject(overrides = {}) {
  const owner = await server.createMember();
  const project = await addProject(owner, overrides);
  return { owner, project, path: `/projects/${project.id}` };
}

async function openProjectAsOwner() {
  const { owner, project } = await createOwnerWithProject();
  await renderApp(server, { member: owner, path: `/projects?memberId=${owner.id}` });
  await pressButton(/Blade repair guide/);
  return project;
}

it("opens a new project with its owner as the first member", async () => {
  await renderApp(server, { member: await server.createMember(), path: "/community?tab=projects" });
  await pressButton("New project");

  await fillField("Title", "Mooring study group");
  await pressButton(/^Category/);
  await pressControl("radio", "Marine and offshore");
  await pressButton("Create project");

  expect(await screen.findByRole("heading", { name: "Mooring study group" })).toBeOnTheScreen();
  expect(await screen.findByRole("heading", { name: "1 member" })).toBeOnTheScreen();
});

it("lets its owner change a project's status", async () => {
  await openProjectAsOwner();

  await pressButton("Edit");
  await pressControl("radio", "Completed");
  await pressButton("Save");
  await screen.findByRole("button", { name: "Project options" });

  expect(await screen.findByText("Completed")).toBeOnTheScreen();
});

it("removes a deleted project from the list", async () => {
  await openProjectAsOwner();

  await pressButton("Project options");
  await pressButton("Delete project");
  await pressButton("Delete");

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

it("lets the owner leave after transferring the project", async () => {
  const project = await openProjectAsOwner();
  const newOwner = await addProjectMember(server, project, "Owen Bevan");

  await pressButton("Project options");
  await pressButton("Transfer ownership");
  await screen.findByRole("heading", { name: "Transfer ownership" });
  await pressButton(/Owen Bevan/);
  await pressButton("Transfer");

  expect(await screen.findByRole("button", { name: "Leave" })).toBeOnTheScreen();
  const { data } = await getProject({ client: newOwner.client, path: { id: project.id } });
  expect(data.role).toBe("owner");
});

it("filters the possible new owners by name", async () => {
  const { owner, project, path } = await createOwnerWithProject();
  await addProjectMember(server, project, "Owen Bevan");
  await addProjectMember(server, project, "Marta Silva");
  await renderApp(server, { member: owner, path: `${path}/transfer` });
  await screen.findByText("Owen Bevan");

  await fillField("Search members by name", "sil");

  await waitFor(() => expect(screen.getByText(/Bevan|Silva/)).toHaveTextContent("Marta Silva"));
});

it("shows its owner a hidden project under a banner", async () => {
  const { owner, project, path } = await createOwnerWithProject();
  await hideContent(server, { targetType: "project", targetId: project.id });

  await renderApp(server, { member: owner, path });

  expect(await screen.findByText("Hidden by a moderator")).toBeOnTheScreen();
});

describe("membership", () => {
  it("lists a member who joins", async () => {
    const { path } = await createOwnerWithProject();
    await renderApp(server, { member: await server.createMember({ name: "Marta Silva" }), path });

    await pressButton("Join project");

    expect(await screen.findByText("Marta Silva")).toBeOnTheScreen();
    expect(await screen.findByRole("heading", { name: "2 members" })).toBeOnTheScreen();
  });

  it("offers Join again after leaving", async () => {
    const { project, path } = await createOwnerWithProject();
    await renderApp(server, { member: await addProjectMember(server, project, "Jian Wu"), path });

    await pressButton("Leave");
    await pressButton("Leave project");

    expect(await screen.findByRole("button", { name: "Join project" })).toBeOnTheScreen();
  });

  it("explains that a completed project cannot be joined", async () => {
    const { path } = await createOwnerWithProject({ status: "completed" });

    await renderApp(server, { member: await server.createMember(), path });

    expect(await screen.findByText(/isn’t taking new members/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Join project" })).not.toBeOnTheScreen();
  });

  it("disables Join offline", async () => {
    const { path } = await createOwnerWithProject();
    const { device } = await renderApp(server, { member: await server.createMember(), path });
    await screen.findByRole("button", { name: "Join project" });

    device.network.setOnline(false);

    await waitFor(() =>
      expect(screen.getByRole("button", { name: "Join project" })).toBeDisabled(),
    );
  });
});
