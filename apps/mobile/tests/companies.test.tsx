import { createVerificationRequest, getCompany, updateCompany } from "@crewgrid/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createEmployer,
  createPremiumEmployer,
  type Employer,
  publishJob,
} from "../../../tests/support/hiring";
import { connectMembers } from "../../../tests/support/network";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const server = setUpServer();

function openConsole({ admin, company }: Employer) {
  return renderApp(server, { member: admin, path: `/companies/${company.id}/console` });
}

describe("a company page", () => {
  it("is created from the Profile tab, and opens its console", async () => {
    await renderApp(server, { member: await server.createMember(), path: "/profile" });

    await pressButton(/Create a company page/);
    await fillField("Company name", "Abyssal Survey");
    await pressButton("Create company");

    expect(await screen.findByRole("button", { name: "Post a job" })).toBeOnTheScreen();
    expect(screen.getByText("Abyssal Survey")).toBeOnTheScreen();
  });

  it("shows the server's refusal of a website on its field", async () => {
    await renderApp(server, { member: await server.createMember(), path: "/companies/new" });
    await fillField("Company name", "Abyssal Survey");
    await fillField("Website", "abyssal");

    await pressButton("Create company");

    expect(await screen.findByText("Enter a web address, such as example.com.")).toBeOnTheScreen();
  });

  it("opens from Search with its open jobs", async () => {
    await publishJob(await createEmployer(server, "Énergie Côtière"), { title: "Cable Jointer" });
    await renderApp(server, { member: await server.createMember(), path: "/search" });

    await pressControl("tab", "Companies");
    fireEvent.changeText(screen.getByRole("searchbox"), "energie");
    await pressButton(/^Énergie Côtière/);

    expect(await screen.findByText("Cable Jointer")).toBeOnTheScreen();
  });

  it("keeps a change that was made elsewhere while its editor was open", async () => {
    const { admin, company } = await createEmployer(server);
    const request = { client: admin.client, path: { id: company.id } };
    await openConsole({ admin, company });
    await pressButton("Edit page");
    await fillField("About", "We operate wind farms.");
    await updateCompany({ ...request, body: { name: "Nordhav Energy" } });

    await pressButton("Save");

    await screen.findByText("Company page saved");
    expect((await getCompany(request)).data).toMatchObject({
      name: "Nordhav Energy",
      about: "We operate wind farms.",
    });
  });

  it("shows its name in black on a light brand colour", async () => {
    const employer = await createPremiumEmployer(server, "Solstice Power");
    const app = await openConsole(employer);
    await pressButton("Edit page");
    await fillField("Brand colour", "fde68a");
    await pressButton("Save");
    await screen.findByText("Company page saved");

    app.openLink(`/companies/${employer.company.id}`);

    const headings = await screen.findAllByRole("heading", { name: "Solstice Power" });
    expect(headings.at(-1)).toHaveStyle({ color: "#000000" });
  });
});

describe("the console", () => {
  it("refuses a member who is not an admin", async () => {
    const { company } = await createEmployer(server);

    await openConsole({ company, admin: await server.createMember() });

    expect(await screen.findByText("You don’t have access")).toBeOnTheScreen();
    expect(screen.queryByText("Post a job")).not.toBeOnTheScreen();
  });

  async function addConnectionAsAdmin() {
    const employer = await createEmployer(server);
    const colleague = await server.createMember({ name: "Ingrid Haugen" });
    await connectMembers(colleague, employer.admin);
    await openConsole(employer);
    await pressButton("Admins");
    await pressButton("Add an admin");
    await pressButton(/Ingrid Haugen/);
    await pressButton("Make admin");
  }

  it("makes a connection an admin", async () => {
    await addConnectionAsAdmin();

    expect(await screen.findByRole("button", { name: "Remove Ingrid Haugen" })).toBeOnTheScreen();
  });

  it("returns an admin who leaves to a Profile tab without the company", async () => {
    await addConnectionAsAdmin();

    await pressButton("Leave the company");
    await pressButton("Stop being an admin");

    await screen.findByText("Create a company page");
    await waitFor(() => expect(screen.queryByText("My companies")).not.toBeOnTheScreen());
  });
});

describe("verification", () => {
  async function createEmployerWithPendingRequest(name: string) {
    const { admin, company } = await createEmployer(server, name);
    const body = { website: "company.example", registrationNumber: "HRB 14521" };
    await createVerificationRequest({ client: admin.client, path: { id: company.id }, body });
    return { admin, company };
  }

  async function openQueue() {
    await renderApp(server, {
      member: await server.createModerator(),
      path: "/moderation/verifications",
    });
  }

  it("is pending once an admin has requested it", async () => {
    await openConsole(await createEmployer(server));

    await pressButton("Verify");
    await fillField("Website", "nordhav.example");
    await fillField("Registration number", "HRB 14521");
    await pressButton("Request verification");

    expect(await screen.findByText(/A moderator is checking it/)).toBeOnTheScreen();
  });

  it("is granted by a moderator", async () => {
    const { admin, company } = await createEmployerWithPendingRequest("Brent Marine");
    await openQueue();

    await pressButton("Verify Brent Marine");
    await pressButton("Verify company");

    await screen.findByText("Brent Marine is verified");
    expect(
      (await getCompany({ client: admin.client, path: { id: company.id } })).data.verified,
    ).toBe(true);
  });

  it("shows the admin why a moderator declined it", async () => {
    const employer = await createEmployerWithPendingRequest("Kestrel Drilling");
    await openQueue();
    await pressButton("Decline Kestrel Drilling");
    await fillField("Reason", "That number belongs to a bakery.");
    await pressButton("Decline and tell them");
    await screen.findByText("Declined. We’ve told Kestrel Drilling.");

    await openConsole(employer);

    expect(await screen.findByText("That number belongs to a bakery.")).toBeOnTheScreen();
  });

  it("warns before a new name clears it", async () => {
    await openConsole(await createEmployerWithPendingRequest("Forth Refining"));
    await pressButton("Edit page");

    await fillField("Company name", "Forth Energy");

    expect(await screen.findByText(/needs to be verified again/)).toBeOnTheScreen();
  });
});
