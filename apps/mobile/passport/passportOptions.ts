/** In the order in which they print for a professional. */
export const PASSPORT_SECTIONS = [
  "careerGoals",
  "experiences",
  "certifications",
  "educations",
  "trainings",
  "competencies",
  "languages",
  "hobbies",
] as const;

export const TEMPLATE_NAMES = ["modern", "classic"] as const;

export const PAPER_NAMES = ["a4", "letter"] as const;

export type PassportSectionName = (typeof PASSPORT_SECTIONS)[number];

export type TemplateName = (typeof TEMPLATE_NAMES)[number];

export type PaperName = (typeof PAPER_NAMES)[number];

export type PassportOptions = {
  template: TemplateName;
  paper: PaperName;
  /** Exclusions are stored, so that a section filled in later prints without a change here. */
  excludedSections: PassportSectionName[];
  includesEmail: boolean;
  includesPhone: boolean;
  includesPhoto: boolean;
  includesPrivateCertifications: boolean;
};

const LETTER_COUNTRIES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getDefaultOptions(countryCode: string): PassportOptions {
  return {
    template: "modern",
    paper: LETTER_COUNTRIES.includes(countryCode) ? "letter" : "a4",
    excludedSections: [],
    includesEmail: true,
    includesPhone: true,
    includesPhoto: false,
    includesPrivateCertifications: false,
  };
}
