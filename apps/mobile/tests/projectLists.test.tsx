import { createPost, type Project } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { addProject } from "../../../tests/support/community";
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  type TestMember,
} from "./support";

const server = setUpServer();
let member: TestMember;
let otherOwner: TestMember;
let otherProject: Project;

beforeAll(async () => {
  member = await server.createMember();
  otherOwner = await server.createMember();
  await addProject(member, { title: "Cable study", category: "technology" });
  otherProject = await addProject(otherOwner, { title: "Mooring study", status: "planning" });
});

function expectOnlyProject(expectedTitle: string) {
  return waitFor(() => expect(screen.getByText(/ study$/)).toHaveTextContent(expectedTitle));
}

describe("Community's Projects tab", () => {
  beforeEach(() => renderApp(server, { member, path: "/community?tab=projects" }));

  it("filters by My projects", async () => {
    await pressControl("checkbox", "My projects");

    await expectOnlyProject("Cable study");
  });

  it.each([
    ["Category", "Technology", "Cable study"],
    ["Status", "Planning", "Mooring study"],
  ])("filters by %s", async (filterName, optionName, expectedTitle) => {
    await pressButton(filterName);
    await pressControl("radio", optionName);

    await expectOnlyProject(expectedTitle);
  });
});

it("finds a project in Search", async () => {
  await renderApp(server, { member, path: "/search?tab=projects&q=mooring" });

  await expectOnlyProject("Mooring study");
});

it("lists a member's projects on their profile", async () => {
  await renderApp(server, { member, path: `/members/${otherOwner.id}` });

  await expectOnlyProject("Mooring study");
});

it("shows the project that the Composer linked on the post", async () => {
  await renderApp(server, { member });
  await pressButton("New post");
  await fillField("Post text", "First results are in.");

  await pressButton("Link a project");
  await pressButton(/Cable study/);
  await pressButton("Post");

  expect(await screen.findByRole("button", { name: "Project: Cable study" })).toBeOnTheScreen();
});

it("lists a post on the project that it links to", async () => {
  const body = { text: "Chain tests start on Monday.", category: "upstream" } as const;
  const { client } = otherOwner;
  const { data: post } = await createPost({
    client,
    body: { ...body, projectId: otherProject.id },
  });
  await renderApp(server, { member, path: `/posts/${post.id}` });

  await pressButton("Project: Mooring study");
  await screen.findByRole("heading", { name: "Mooring study" });

  expect(await screen.findByText(body.text)).toBeOnTheScreen();
});
