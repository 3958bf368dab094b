import { appendLocation, listDetailFields, type SourceFields } from "./sourceContent";

export type LinkedInFile<Column extends string = string> = {
  /** The name in LinkedIn's archive, without ".csv". */
  baseName: string;
  /** The columns that are read. The first is required; the first two identify a renamed file. */
  columnNames: [Column, ...Column[]];
  /** `getCell` returns an empty string for a column that the file lacks. */
  mapRow: (getCell: (columnName: NoInfer<Column>) => string) => SourceFields | SourceFields[];
};

/** Lets the compiler check that `mapRow` reads only `columnNames`. */
function defineFile<Column extends string>(file: LinkedInFile<Column>): LinkedInFile {
  return file;
}

export const LINKEDIN_FILES = [
  defineFile({
    baseName: "Profile",
    columnNames: ["First Name", "Headline", "Last Name", "Summary"],
    mapRow: (getCell) =>
      listDetailFields({
        name: `${getCell("First Name")} ${getCell("Last Name")}`,
        headline: getCell("Headline"),
        careerGoals: getCell("Summary"),
      }),
  }),
  defineFile({
    baseName: "Positions",
    columnNames: ["Company Name", "Title", "Description", "Location", "Started On", "Finished On"],
    mapRow: (getCell) => ({
      kind: "experiences",
      fields: {
        employer: getCell("Company Name"),
        title: getCell("Title"),
        description: appendLocation(getCell("Description"), getCell("Location")),
        startDate: getCell("Started On"),
        endDate: getCell("Finished On"),
      },
    }),
  }),
  defineFile({
    baseName: "Education",
    columnNames: ["School Name", "Degree Name", "Start Date", "End Date"],
    mapRow: (getCell) => ({
      kind: "educations",
      fields: {
        school: getCell("School Name"),
        degree: getCell("Degree Name"),
        startDate: getCell("Start Date"),
        endDate: getCell("End Date"),
      },
    }),
  }),
  defineFile({
    baseName: "Certifications",
    columnNames: ["Name", "Authority", "Started On", "Finished On"],
    mapRow: (getCell) => ({
      kind: "certifications",
      fields: {
        name: getCell("Name"),
        issuer: getCell("Authority"),
        issueDate: getCell("Started On"),
        expiryDate: getCell("Finished On"),
      },
    }),
  }),
  defineFile({
    baseName: "Courses",
    columnNames: ["Name", "Number"],
    mapRow(getCell) {
      const [name, number] = [getCell("Name"), getCell("Number")];
      return { kind: "trainings", fields: { name: name && number ? `${name} (${number})` : name } };
    },
  }),
  defineFile({
    baseName: "Skills",
    columnNames: ["Name"],
    mapRow: (getCell) => ({ kind: "competencies", fields: { name: getCell("Name") } }),
  }),
  defineFile({
    baseName: "Languages",
    columnNames: ["Name", "Proficiency"],
    mapRow: (getCell) => ({
      kind: "languages",
      fields: { name: getCell("Name"), level: getCell("Proficiency") },
    }),
  }),
];
