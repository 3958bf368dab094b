import { deleteSavedCv, listSavedCvs } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";

import { CV_PATH } from "../../../tests/support/fixtureFiles";
import { createEmployer, publishJob } from "../../../tests/support/hiring";
import { BYTES_PER_MEGABYTE } from "../utils/fileSize";
import {
  extractPdfPages,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  type TestMember,
} from "./support";
import { uploadFile, waitForExportedFile } from "./support/documents";

const PASSPORT_NAME = "Eilidh Munro CV.pdf";

const server = setUpServer();
let member: TestMember;
let applyPath: string;

beforeAll(async () => {
  applyPath = `/jobs/${(await publishJob(await createEmployer(server))).id}/apply`;
});

beforeEach(async () => {
  member = await server.createMember({ name: "Eilidh Munro" });
});

function openApply() {
  return renderApp(server, { member, path: applyPath });
}

function findSelectedCv(name: string) {
  return screen.findByRole("radio", { name, checked: true });
}

async function listSavedCvIds() {
  return (await listSavedCvs({ client: member.client })).data.items.map(({ id }) => id);
}

describe("the Career Passport", () => {
  it("is attached as a PDF in one tap", async () => {
    const app = await openApply();

    await pressButton("Attach Career Passport");

    await findSelectedCv(PASSPORT_NAME);
    await pressButton(`Options for ${PASSPORT_NAME}`);
    await pressButton("Open");
    const [firstPage] = await extractPdfPages((await waitForExportedFile(app)).content);
    expect(firstPage).toContain(member.email);
  });

  it("replaces its earlier copy among the saved CVs", async () => {
    await openApply();
    await pressButton("Attach Career Passport");
    await findSelectedCv(PASSPORT_NAME);
    const [earlierId] = await listSavedCvIds();

    await pressButton("Attach Career Passport");

    await waitFor(async () => expect(await listSavedCvIds()).not.toContain(earlierId));
    expect(await listSavedCvIds()).toHaveLength(1);
  });
});

describe("an upload", () => {
  it("shows the server's refusal", async () => {
    const app = await openApply();
    app.device.selectedDocuments = [
      { name: "cv.pdf", type: "application/pdf", content: "Plain text" },
    ];

    await pressButton("Upload a PDF");

    expect(await screen.findByText(/^This file is not a PDF/)).toBeOnTheScreen();
  });

  it("past 5 MB is refused before it is sent", async () => {
    const app = await openApply();
    const content = new Uint8Array(5 * BYTES_PER_MEGABYTE + 1);
    app.device.selectedDocuments = [{ name: "scan.pdf", type: "application/pdf", content }];

    await pressButton("Upload a PDF");

    await screen.findByText(/^scan.pdf is 5.1 MB, and the limit is 5 MB/);
    expect(app.device.network.requests).not.toContain("POST /media");
  });

  it("can be retried after a failure", async () => {
    const app = await openApply();
    const restoreRequests = app.device.network.failRequests("POST /media");
    await pressButton("Upload a PDF");
    await screen.findByText("That CV wasn’t attached");
    restoreRequests();

    await pressButton("Retry");

    expect(await findSelectedCv("cv.pdf")).toBeOnTheScreen();
  });

  it("disables Send application while it runs", async () => {
    const app = await openApply();
    app.device.network.holdResponses("POST /media");

    await pressButton("Upload a PDF");

    await screen.findByRole("progressbar", { name: /^Uploading/ });
    expect(
      await screen.findByRole("button", { name: "Send application", disabled: true }),
    ).toBeOnTheScreen();
  });

  it("selects nothing when it is cancelled", async () => {
    const app = await openApply();
    const releaseResponses = app.device.network.holdResponses("POST /media");
    await pressButton("Upload a PDF");

    await pressButton("Cancel upload");
    releaseResponses();

    await waitFor(() => expect(screen.queryByText(/^Uploading/)).not.toBeOnTheScreen());
    await screen.findByRole("button", { name: "Upload a PDF", disabled: false });
    await waitFor(() =>
      expect(screen.queryByRole("radio", { checked: true })).not.toBeOnTheScreen(),
    );
  });
});

describe("a saved CV", () => {
  let cvId: string;
  beforeEach(async () => {
    cvId = (await uploadFile(member, CV_PATH, "cv")).id;
  });

  it("opens as the file that was uploaded", async () => {
    const app = await openApply();

    await pressButton("Options for cv.pdf");
    await pressButton("Open");

    expect((await waitForExportedFile(app)).content.equals(readFileSync(CV_PATH))).toBe(true);
  });

  it("is removed after a confirmation", async () => {
    await openApply();

    await pressButton("Options for cv.pdf");
    await pressButton("Remove");
    await pressButton("Remove CV");

    await waitFor(() => expect(screen.queryByText("Saved CVs")).not.toBeOnTheScreen());
    expect(await listSavedCvIds()).toEqual([]);
  });

  it("is not sent from a draft after its removal on another device", async () => {
    const app = await openApply();
    await pressControl("radio", "cv.pdf");
    await app.waitUntilStored("cv.pdf");
    await deleteSavedCv({ client: member.client, path: { id: cvId } });
    await app.restart(applyPath);
    await screen.findByRole("button", { name: "Upload a PDF" });
    await waitFor(() => expect(screen.queryByText("Saved CVs")).not.toBeOnTheScreen());

    await pressButton("Send application");

    expect(await screen.findByText("Attach a CV to apply.")).toBeOnTheScreen();
  });
});
