import { getMe } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { createEmailAddress } from "../../../tests/support/authMail";
import { createNewAccount } from "../../../tests/support/newAccounts";
import {
  expectToast,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from "./support";

const server = setUpServer();

async function completeDetailsStep(name = "Eilidh Munro") {
  await fillField("Full name", name);
  await fillField("Headline", "E&I Technician");
  await pressButton("Country");
  await fillField("Search", "scotland");
  await pressControl("radio", "United Kingdom");
  await pressControl("radio", "Graduate");
  await pressButton("Continue");
}

async function completeCategoriesStep() {
  await pressControl("checkbox", "Marine and offshore");
  await pressControl("checkbox", "Renewable energy");
  await pressButton("Continue with 2");
}

it("opens an empty Network tab with Find people after sign-up and onboarding", async () => {
  await renderApp(server);
  await pressButton("Create account");
  await fillField("Email", createEmailAddress());
  await fillField("Password", "north sea sunrise");
  await pressButton("Create account");

  await completeDetailsStep();
  await completeCategoriesStep();
  await pressButton("Finish");

  expect(await screen.findByRole("button", { name: "Find people" })).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Network" })).toBeSelected();
});

it("saves every answer and the photo to the profile", async () => {
  const member = await createNewAccount(server);
  await renderApp(server, { member });
  await completeDetailsStep();
  await completeCategoriesStep();

  await pressButton("Add a photo");
  await screen.findByRole("button", { name: "Change photo" });
  await pressButton("Finish");
  await screen.findByRole("button", { name: "Find people" });

  expect((await getMe({ client: member.client })).data.profile).toMatchObject({
    name: "Eilidh Munro",
    headline: "E&I Technician",
    country: "GB",
    memberType: "graduate",
    categories: ["marine_and_offshore", "renewable_energy"],
    photoUrl: expect.stringMatching(/^\/media\//),
  });
});

it("stays on the first step and names each missing answer", async () => {
  await renderApp(server, { member: await createNewAccount(server) });

  await pressButton("Continue");

  expect(await screen.findByText("Enter your name.")).toBeOnTheScreen();
  expect(screen.getByText("Choose a country.")).toBeOnTheScreen();
});

it("clears a field's error when the member corrects it", async () => {
  await renderApp(server, { member: await createNewAccount(server) });
  await pressButton("Continue");
  await screen.findByText("Enter your name.");

  await fillField("Full name", "Eilidh Munro");

  await waitFor(() => expect(screen.queryByText("Enter your name.")).not.toBeOnTheScreen());
});

it("returns to the step of a field that the server refuses", async () => {
  await renderApp(server, { member: await createNewAccount(server) });
  await completeDetailsStep("Eilidh\0Munro");
  await completeCategoriesStep();

  await pressButton("Finish");

  expect(await screen.findByLabelText("Full name")).toHaveProp("aria-invalid", true);
});

it("refuses a sixth category", async () => {
  await renderApp(server, { member: await createNewAccount(server) });
  await completeDetailsStep();

  for (const name of [
    "Exploration",
    "Technology",
    "Upstream",
    "Downstream",
    "Water utilities",
    "Power generation",
  ]) {
    await pressControl("checkbox", name);
  }

  await expectToast(/You can pick up to five/);
  expect(screen.getByRole("checkbox", { name: "Power generation" })).not.toBeChecked();
});

it("keeps the answers across a restart", async () => {
  const app = await renderApp(server, { member: await createNewAccount(server) });
  await fillField("Full name", "Eilidh Munro");
  await app.waitUntilStored("Eilidh Munro");

  await app.restart();

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Eilidh Munro");
});
