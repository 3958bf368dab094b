import { createExperience } from "@crewgrid/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createEmployer } from "../../../tests/support/hiring";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const SEARCH_FIELD = "Name, skill or employer";

const server = setUpServer();

async function createEmployee(
  name: string,
  employer: string,
  startDate = "2018",
  endDate?: string,
) {
  const member = await server.createMember({ name });
  const body = { title: "Technician", employer, startDate, endDate };
  await createExperience({ client: member.client, body });
  return member;
}

async function openSearch(path = "/search") {
  return renderApp(server, { member: await server.createMember(), path });
}

beforeAll(async () => {
  // Nobody else has these categories, so neither member is ever suggested.
  await server.createMember({ name: "Sofía Muñoz", categories: ["renewable_energy"] });
  await server.createMember({ name: "Pedro Muñoz", categories: ["downstream"] });
});

it("shows results while typing, without a submit", async () => {
  await openSearch();

  await fillField(SEARCH_FIELD, "sofia mun");

  expect(await screen.findByText("Sofía Muñoz")).toBeOnTheScreen();
});

it("narrows the results with a filter", async () => {
  await openSearch("/search?q=munoz");
  await screen.findByText("Sofía Muñoz");

  await pressButton("Category");
  await pressControl("radio", "Downstream");

  await waitFor(() => expect(screen.queryByText("Sofía Muñoz")).not.toBeOnTheScreen());
  expect(await screen.findByText("Pedro Muñoz")).toBeOnTheScreen();
});

it("offers to clear the filters when nobody matches them", async () => {
  await openSearch("/search?q=munoz&country=NO&memberType=student");

  await pressButton("Clear filters");

  expect(await screen.findByText("Sofía Muñoz")).toBeOnTheScreen();
});

it("ignores invalid parameters in a link", async () => {
  await openSearch("/search?q=munoz&tab=rigs&category=mining&country=Atlantis");

  expect(await screen.findByText("Sofía Muñoz")).toBeOnTheScreen();
});

it("does not show earlier results for text that is typed offline", async () => {
  const app = await openSearch("/search?q=sofia");
  await screen.findByText("Sofía Muñoz");
  app.device.network.setOnline(false);

  await fillField(SEARCH_FIELD, "pedro");

  expect(await screen.findByText(/isn’t saved on your device/)).toBeOnTheScreen();
});

it("does not show earlier companies for text that is typed offline", async () => {
  await createEmployer(server, "Nordhav Wind");
  const app = await openSearch("/search?tab=companies");
  await screen.findByText("Nordhav Wind");

  app.device.network.setOnline(false);
  await fillField("Company name", "brent");

  expect(await screen.findByText(/isn’t saved on your device/)).toBeOnTheScreen();
});

it("repeats a recent search after a restart", async () => {
  const app = await openSearch("/search?q=sofia");
  await pressButton(/^Sofía Muñoz/);
  await app.waitUntilStored("recentSearches");
  await app.restart("/search");

  await pressButton("Search for sofia");

  expect(await screen.findByText("Sofía Muñoz")).toBeOnTheScreen();
});

it("clears recent searches", async () => {
  await openSearch("/search?q=sofia");
  fireEvent(await screen.findByLabelText(SEARCH_FIELD), "submitEditing");
  await pressButton("Clear search");

  await pressButton("Clear recent searches");

  await waitFor(() => expect(screen.queryByText("Recent searches")).not.toBeOnTheScreen());
});

it("suggests a former colleague with their overlapping years", async () => {
  await createEmployee("Callum Reid", "Brent Marine Ltd", "2016", "2021");
  const member = await createEmployee("Eilidh Munro", "Brent Marine");

  await renderApp(server, { member, path: "/search" });

  expect(await screen.findByText("With you at Brent Marine, 2018–2021")).toBeOnTheScreen();
});

it("filters by an employer from the member's own profile", async () => {
  await createEmployee("Henrik Sæther", "Statoil");
  const member = await createEmployee("Ingrid Haugen", "Equinor");
  await renderApp(server, { member, path: "/search?q=technician" });
  await screen.findByText("Sofía Muñoz");

  await pressButton("Employer");
  await pressButton(/^Equinor/);

  await waitFor(() => expect(screen.queryByText("Sofía Muñoz")).not.toBeOnTheScreen());
  expect(await screen.findByText("Henrik Sæther")).toBeOnTheScreen();
});

it("opens the people of an employer from a profile", async () => {
  await createEmployee("Dale Hutchins", "H&P");
  const colleague = await createEmployee("Tunde Adeyemi", "Helmerich & Payne");
  await openSearch(`/members/${colleague.id}`);

  await pressButton("People who worked at Helmerich & Payne");

  expect(await screen.findByText("Dale Hutchins")).toBeOnTheScreen();
});
