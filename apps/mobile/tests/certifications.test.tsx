import { type CertificationContent, importProfile } from "@crewgrid/api-client";
import { fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { toPartialDate } from "../utils/partialDate";
import { fillField, pressButton, pressControl, renderApp, setUpServer } from "./support";

const server = setUpServer();

async function createHolder(certifications: CertificationContent[]) {
  const holder = await server.createMember();
  await importProfile({ client: holder.client, body: { certifications } });
  return holder;
}

async function openEditor(catalogueId?: string) {
  const path = `/profile/certifications/new${catalogueId ? `?catalogueId=${catalogueId}` : ""}`;
  await renderApp(server, { member: await server.createMember(), path });
}

describe("editor", () => {
  it("suggests BOSIET for “offshore survival”", async () => {
    await openEditor();

    await fillField("Certificate", "offshore survival");
    await pressButton(/BOSIET/);

    expect(await screen.findByLabelText("Certificate")).toHaveDisplayValue("BOSIET");
  });

  it("fills the issuer of a certificate picked from the catalogue", async () => {
    await openEditor();

    await pressButton("Browse the catalogue");
    await fillField("Search", "irata l2");
    await pressControl("radio", "IRATA Rope Access Level 2");

    expect(await screen.findByLabelText("Issuer")).toHaveDisplayValue("IRATA International");
  });

  it("prefills the expiry date from the issue date", async () => {
    await openEditor("opito-bosiet");

    await fillField("Issue date", "2025-08-14");

    expect(await screen.findByText("14 Aug 2029")).toBeOnTheScreen();
  });

  it("keeps an expiry date that the member chose", async () => {
    await openEditor("opito-bosiet");
    await fillField("Issue date", "2025-08-14");
    await fillField("Expiry date", "2028-01-31");

    await fillField("Issue date", "2025-08-20");

    expect(await screen.findByLabelText("Expiry date")).toHaveDisplayValue("2028-01-31");
  });

  it("blocks an expiry before the issue date", async () => {
    await openEditor("opito-bosiet");

    await fillField("Issue date", "2025-08-14");
    await fillField("Expiry date", "2025-08-13");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/can’t be before the issue date/);
  });

  it("offers no way to publish a medical", async () => {
    await openEditor("oeuk-medical");

    expect(await screen.findByText("Medicals are always private")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Keep private")).toBeNull();
  });

  it("saves an unlisted certificate as private on request", async () => {
    await renderApp(server, { member: await server.createMember(), path: "/profile" });

    await pressButton("Add certification");
    await fillField("Certificate", "Forklift licence");
    await fillField("Issuer", "Forth Refining");
    await fillField("Issue date", "2020-01-10");
    fireEvent(screen.getByLabelText("Keep private"), "valueChange", true);
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /Forklift/ })).toHaveTextContent(/Private/);
  });
});

describe("profile", () => {
  it.each([
    [400, "Valid"],
    [52, "52 days"],
    [-1, "Expired"],
  ])("labels a certificate with %d days left “%s”", async (daysLeft, expected) => {
    const expiryDate = toPartialDate(addDays(new Date(), daysLeft), "day");
    const member = await createHolder([{ name: "BOSIET", expiryDate }]);

    await renderApp(server, { member, path: "/profile" });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it("says that the expiry is not stated for a certificate that normally expires", async () => {
    const member = await createHolder([{ name: "BOSIET" }]);

    await renderApp(server, { member, path: "/profile" });

    expect(await screen.findByText("Expiry not stated")).toBeOnTheScreen();
  });

  it("tells other members that certificates are self-declared", async () => {
    const holder = await createHolder([{ name: "BOSIET" }]);

    await renderApp(server, { member: await server.createMember(), path: `/members/${holder.id}` });

    expect(await screen.findByText(/^Self-declared/)).toBeOnTheScreen();
  });

  it("hides a medical from other members", async () => {
    const holder = await createHolder([{ name: "BOSIET" }, { name: "OEUK medical" }]);

    await renderApp(server, { member: await server.createMember(), path: `/members/${holder.id}` });

    await screen.findByText("BOSIET");
    expect(screen.queryByText("OEUK medical")).toBeNull();
  });
});
