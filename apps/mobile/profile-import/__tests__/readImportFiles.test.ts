import { strToU8, zipSync } from "fflate";

import { BYTES_PER_MEGABYTE } from "../../utils/fileSize";
import { extractLinkedInFiles } from "../extractLinkedInFiles";
import { readImportFiles } from "../readImportFiles";
import { previewFiles } from "./previewFiles";

const SKILLS_CSV = strToU8("Name\nSCADA");

it("finds a profile file in a nested directory, in any case", async () => {
  const archive = zipSync({ "Export/2026/SKILLS.CSV": SKILLS_CSV });

  expect((await previewFiles({ "export.zip": archive })).entries).toMatchObject([
    { label: "SCADA" },
  ]);
});

it("decompresses only the profile files of an archive", () => {
  const archive = zipSync({
    "messages.csv": strToU8("FROM,CONTENT\nAda,Private"),
    "__MACOSX/._Skills.csv": strToU8("metadata"),
    "Skills.csv": SKILLS_CSV,
  });

  expect(extractLinkedInFiles(archive).map(({ name }) => name)).toEqual(["Skills.csv"]);
});

it("refuses an archive past 100 MB without reading it", async () => {
  const readBytes = jest.fn();

  const items = await readImportFiles([
    { name: "export.zip", byteSize: 100 * BYTES_PER_MEGABYTE + 1, readBytes },
  ]);

  expect(items).toEqual([
    { location: "export.zip", reason: expect.stringContaining("limit of 100 MB") },
  ]);
  expect(readBytes).not.toHaveBeenCalled();
});

it("names a file that would decompress past 1 MB, and imports the others", async () => {
  const archive = zipSync({
    "Positions.csv": new Uint8Array(BYTES_PER_MEGABYTE + 1),
    "Skills.csv": SKILLS_CSV,
  });

  expect(await previewFiles({ "export.zip": archive })).toMatchObject({
    entries: [{ label: "SCADA" }],
    problems: [{ location: "Positions.csv", reason: expect.stringContaining("limit of 1 MB") }],
  });
});

it("refuses files whose entries are together larger than 1 MB", async () => {
  const resume = JSON.stringify({ work: [{ name: "Kestrel", summary: "x".repeat(600_000) }] });

  const { problems } = await previewFiles({ "old.json": resume, "new.json": resume });

  expect(problems).toEqual([
    { location: "old.json, new.json", reason: expect.stringContaining("Import fewer at a time") },
  ]);
});

it.each([
  ["export.zip", "is damaged", zipSync({ "Skills.csv": SKILLS_CSV }).slice(0, 40)],
  ["export.zip", "has no profile files", zipSync({ "messages.csv": SKILLS_CSV })],
  ["Positions.xlsx", "Only zip, CSV and JSON", SKILLS_CSV],
  ["Skills.csv", "limit of 2,000 entries", `Name${"\nSCADA".repeat(2_001)}`],
])("reports of %s: %s", async (fileName, expectedReason, content) => {
  const { problems } = await previewFiles({ [fileName]: content });

  expect(problems).toEqual([
    { location: fileName, reason: expect.stringContaining(expectedReason) },
  ]);
});
