import Papa from "papaparse";

import { previewFiles } from "./previewFiles";

const HEADER = ["Company Name", "Title", "Description", "Location", "Started On", "Finished On"];
const ROWS = [
  ["Brent Marine", "Technician; E&I", 'Led the "B" crew,\noffshore', "Tromsø", "Mar 2019", ""],
  ["Forth Refining, Ltd", "Apprentice", "", "", "2014", "February 2019"],
];
const POSITIONS_CSV = formatCsv([HEADER, ...ROWS]);

function formatCsv(rows: string[][], delimiter = ",") {
  return Papa.unparse(rows, { delimiter, newline: "\n" });
}

describe("Positions.csv", () => {
  it.each([
    ["as LinkedIn writes it", POSITIONS_CSV],
    ["with a byte-order mark", `\uFEFF${POSITIONS_CSV}`],
    ["with semicolons", formatCsv([HEADER, ...ROWS], ";")],
    ["with tabs", formatCsv([HEADER, ...ROWS], "\t")],
    ["with CRLF", POSITIONS_CSV.replaceAll("\n", "\r\n")],
    ["with upper-case headers", formatCsv([HEADER.map((name) => name.toUpperCase()), ...ROWS])],
    ["with empty rows", `\n,,,,,\n${POSITIONS_CSV}\n,,,,,\n\n`],
    ["with a row of dashes", `${POSITIONS_CSV}\n-----`],
    ["with a title row", `My positions, exported 2026\n${formatCsv([HEADER, ...ROWS], ";")}`],
    ["with moved columns", formatCsv([HEADER, ...ROWS].map((row) => [...row].reverse()))],
    ["with Excel's month format", POSITIONS_CSV.replace("Mar 2019", "Mar-19")],
  ])("imports %s", async (_variant, csv) => {
    const { body, problems } = await previewFiles({ "Positions.csv": csv });

    expect(problems).toEqual([]);
    expect(body.experiences).toEqual([
      {
        employer: "Brent Marine",
        title: "Technician; E&I",
        description: 'Led the "B" crew,\noffshore\nLocation: Tromsø',
        startDate: "2019-03",
        endDate: null,
      },
      {
        employer: "Forth Refining, Ltd",
        title: "Apprentice",
        description: "",
        startDate: "2014",
        endDate: "2019-02",
      },
    ]);
  });

  it("is recognised by its header under another name", async () => {
    const { body } = await previewFiles({ "Book1.csv": POSITIONS_CSV });

    expect(body.experiences).toHaveLength(2);
  });

  it("numbers a row as a spreadsheet does, after a cell that spans lines", async () => {
    const { problems } = await previewFiles({ "Positions.csv": `${POSITIONS_CSV}\n,Driller,,,,` });

    expect(problems).toEqual([
      { location: "Positions.csv, row 4", label: "Driller", reason: "The employer is missing." },
    ]);
  });

  it.each([
    ["Kestrel,Driller,,,01/03/2019,", "could be 1 Mar 2019 or 3 Jan 2019"],
    ["Kestrel,Driller,,,Spring 2019,", "The start date “Spring 2019” can’t be read"],
    ["Kestrel,Driller,,,2020,2019", "The end date is before the start date"],
    ["Kestrel,Driller,Day, night,,2019,2020", "more cells than the header"],
    ['Kestrel,"Driller,,,2019,2020', "quotation mark is unmatched"],
    [`Kestrel,${"x".repeat(151)},,,,`, "The job title is longer than 150 characters"],
  ])("names the cause for the row %s", async (row, expectedReason) => {
    const { problems } = await previewFiles({ "Positions.csv": `${POSITIONS_CSV}\n${row}` });

    expect(problems).toMatchObject([{ reason: expect.stringContaining(expectedReason) }]);
  });

  it.each([
    ["no “Finished On” column", POSITIONS_CSV.replace("Finished On", "Until")],
    ["no “Company Name” column", POSITIONS_CSV.replace("Company Name", "Employer")],
    ["more than one “Title” column", POSITIONS_CSV.replace("Location", "Title")],
    ["No header row", formatCsv(ROWS)],
    ["isn’t UTF-8", new Uint8Array(Buffer.from(POSITIONS_CSV, "latin1"))],
    ["is empty", "\n"],
  ])("reports of a file: %s", async (expectedReason, content) => {
    const { problems } = await previewFiles({ "Positions.csv": content });

    expect(problems).toEqual([
      { location: "Positions.csv", reason: expect.stringContaining(expectedReason) },
    ]);
  });
});

it.each([
  [
    "Profile.csv",
    "First Name,Last Name,Birth Date,Headline,Summary\nIngrid,Haugen,1 Jan,Wind lead,Build more",
    { name: "Ingrid Haugen", headline: "Wind lead", careerGoals: "Build more" },
  ],
  [
    "Education.csv",
    "School Name,Start Date,End Date,Notes,Degree Name,Activities\nNTNU,2010,2015,,MSc,",
    { educations: [{ school: "NTNU", degree: "MSc", startDate: "2010", endDate: "2015" }] },
  ],
  [
    "Certifications.csv",
    "Name,Url,Authority,Started On,Finished On,License Number\nBOSIET,,OPITO,Aug 2021,Aug 2025,X1",
    {
      certifications: [
        { name: "BOSIET", issuer: "OPITO", issueDate: "2021-08", expiryDate: "2025-08" },
      ],
    },
  ],
  ["Skills.csv", "Name\nSCADA", { competencies: [{ name: "SCADA", level: null }] }],
  [
    "Languages.csv",
    "Name,Proficiency\nNorsk,Native or bilingual proficiency\nEnglish,Full professional proficiency\nGerman,",
    { languages: [{ level: "native" }, { level: "full_professional" }, { level: null }] },
  ],
  [
    "Courses.csv",
    "Name,Number\nWell control,WC-2",
    { trainings: [{ name: "Well control (WC-2)" }] },
  ],
])("imports %s", async (fileName, csv, expectedBody) => {
  expect((await previewFiles({ [fileName]: csv })).body).toMatchObject(expectedBody);
});

it("keeps an unquoted comma in a one-column file", async () => {
  const { entries } = await previewFiles({ "Skills.csv": "Name\nHealth, Safety and Environment" });

  expect(entries).toMatchObject([{ label: "Health, Safety and Environment" }]);
});

it("does not guess what a renamed one-column file lists", async () => {
  const { problems } = await previewFiles({ "Book1.csv": "Name\nSCADA" });

  expect(problems).toMatchObject([{ reason: expect.stringContaining("such as Skills.csv") }]);
});

it("takes no name from Connections.csv", async () => {
  const { entries } = await previewFiles({
    "Connections.csv": "First Name,Last Name,Company\nAda,Obi,Kestrel",
  });

  expect(entries).toEqual([]);
});
