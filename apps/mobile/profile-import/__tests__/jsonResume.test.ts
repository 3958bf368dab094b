import { zLanguageLevel } from "@crewgrid/api-client";

import {
  createCertification,
  createFullProfile,
  createProfile,
} from "../../tests/support/profileFixtures";
import { exportJsonResume } from "../exportJsonResume";
import { previewFiles } from "./previewFiles";

const EMAIL = "eilidh@example.com";

function previewResume(resume: unknown) {
  return previewFiles({ "resume.json": JSON.stringify(resume) });
}

it("joins a job's summary and highlights into its description", async () => {
  const { body } = await previewResume({
    work: [{ name: "Kestrel", summary: "Night driller.", highlights: ["No lost time"] }],
  });

  expect(body.experiences).toMatchObject([{ description: "Night driller.\n• No lost time" }]);
});

it("imports a job that has only an employer", async () => {
  const { body } = await previewResume({ work: [{ company: "Kestrel", endDate: null }] });

  expect(body.experiences).toEqual([
    { employer: "Kestrel", title: "", startDate: null, endDate: null, description: "" },
  ]);
});

it("ignores a byte-order mark", async () => {
  const { entries } = await previewFiles({
    "resume.json": '\uFEFF{"work": [{"name": "Kestrel"}]}',
  });

  expect(entries).toMatchObject([{ label: "Kestrel" }]);
});

it("reads a year that is written as a number", async () => {
  const { body } = await previewResume({ education: [{ institution: "NTNU", endDate: 2015 }] });

  expect(body.educations).toMatchObject([{ endDate: "2015" }]);
});

it("imports a skill's keywords as competencies without a level", async () => {
  const { body } = await previewResume({
    skills: [{ name: "Control systems", level: "Master", keywords: ["SCADA"] }],
  });

  expect(body.competencies).toEqual([
    { name: "Control systems", level: 5 },
    { name: "SCADA", level: null },
  ]);
});

it("names each entry of a section that profiles lack", async () => {
  const { problems } = await previewResume({ work: [], awards: [{ title: "Safety award" }] });

  expect(problems).toEqual([
    {
      location: "resume.json, awards entry 1",
      label: "Safety award",
      reason: "Crewgrid profiles have no section for awards.",
    },
  ]);
});

it("names a malformed entry, and imports the others", async () => {
  expect(await previewResume({ work: ["Kestrel", { name: "Brent Marine" }] })).toMatchObject({
    entries: [{ label: "Brent Marine" }],
    problems: [{ location: "resume.json, work entry 1" }],
  });
});

it.each([
  ['{"work": [', "isn’t valid JSON"],
  ['{"dependencies": {}}', "isn’t a JSON Resume file"],
  ["null", "isn’t a JSON Resume file"],
])("reports of %s: %s", async (text, expectedReason) => {
  const { problems } = await previewFiles({ "resume.json": text });

  expect(problems).toMatchObject([{ reason: expect.stringContaining(expectedReason) }]);
});

it("imports its own export without loss", async () => {
  const languages = zLanguageLevel.options.map((level) => ({ name: level, level }));
  const profile = createFullProfile({ languages });

  const { body } = await previewFiles({ "resume.json": exportJsonResume(profile, EMAIL).content });

  const { replaceText, ...importedProfile } = body;
  expect(profile).toMatchObject(importedProfile);
});

it("exports no private certification", () => {
  const profile = createProfile({ certifications: [createCertification({ isPrivate: true })] });

  expect(JSON.parse(exportJsonResume(profile, EMAIL).content).certificates).toEqual([]);
});

it("exports a current job without an endDate property", () => {
  const { work } = JSON.parse(exportJsonResume(createFullProfile(), EMAIL).content);

  expect(work[0]).not.toHaveProperty("endDate");
});
