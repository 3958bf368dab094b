import { createFullProfile, createProfile, RECORD_IDS } from "../../tests/support/profileFixtures";
import { previewFiles } from "./previewFiles";

const PROFILE_HEADER = "First Name,Last Name,Headline,Summary";

it("marks an entry that the profile already has, ignoring case", async () => {
  const { entries } = await previewFiles(
    { "Skills.csv": "Name\nplc fault finding\nSCADA" },
    createFullProfile(),
  );

  expect(entries.map(({ status }) => status)).toEqual(["existing", "new"]);
});

it("marks a language as existing whatever its level", async () => {
  const files = { "Languages.csv": "Name,Proficiency\nNorwegian,Elementary proficiency" };

  expect((await previewFiles(files, createFullProfile())).entries).toMatchObject([
    { status: "existing" },
  ]);
});

it("marks a headline that would replace the profile's own", async () => {
  const { entries } = await previewFiles({ "Profile.csv": `${PROFILE_HEADER}\n,,Wind lead,` });

  expect(entries).toMatchObject([{ kind: "headline", status: "replacing" }]);
});

it("names an overlong summary, and keeps the headline of the same row", async () => {
  const csv = `${PROFILE_HEADER}\n,,Wind lead,${"x".repeat(1_001)}`;

  expect(await previewFiles({ "Profile.csv": csv })).toMatchObject({
    entries: [{ kind: "headline" }],
    problems: [{ label: "Career goals", reason: "The text is longer than 1,000 characters." }],
  });
});

it("names a row that repeats an earlier one", async () => {
  const { problems } = await previewFiles({ "Skills.csv": "Name\nSCADA\nscada" });

  expect(problems).toEqual([
    { location: "Skills.csv, row 3", label: "scada", reason: "It repeats an earlier entry." },
  ]);
});

it("names the rows that would take a section past 200 entries", async () => {
  const competencies = Array.from({ length: 199 }, (_, index) => ({
    ...RECORD_IDS,
    name: `Skill ${index}`,
    level: null,
  }));

  const preview = await previewFiles(
    { "Skills.csv": "Name\nSCADA\nRigging" },
    createProfile({ competencies }),
  );

  expect(preview).toMatchObject({
    entries: [{ label: "SCADA" }],
    problems: [{ label: "Rigging", reason: "A section holds at most 200 entries." }],
  });
});
