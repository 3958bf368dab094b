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

beforeAll(async () => {
  member = await server.createMember();
  otherOwner = await server.createMember();
  await addProject(member, { title: "Cable study", category: "technology" });
  await addProject(otherOwner, { title: "Mooring study", status: "planning" });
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

it("leads from a post to the project that the Composer linked, which lists the post", async () => {
  await renderApp(server, { member });
  await pressButton("New post");
  await fillField("Post text", "First results are in.");
  await pressButton("Link a project");
  await pressButton(/Cable study/);
  await pressButton("Post");

  await pressButton("Project: Cable study");
  await screen.findByRole("heading", { name: "Cable study" });

  expect(await screen.findByText("First results are in.")).toBeOnTheScreen();
});
