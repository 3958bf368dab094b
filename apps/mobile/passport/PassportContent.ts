import type { PassportSectionName } from "./passportOptions";

/** A job, a qualification or a course. An unknown value is an empty string. */
export type PassportEntry = {
  title: string;
  organization: string;
  dates: string;
  description?: string;
};

export type SectionBody =
  | { layout: "history" | "list"; entries: PassportEntry[] }
  | { layout: "inline" | "paragraphs"; entries: string[] };

export type PassportSection = SectionBody & { name: PassportSectionName; heading: string };

/** Everything that a template prints, as plain text that is not yet escaped. */
export type PassportContent = {
  name: string;
  headline: string;
  contactDetails: string[];
  /** Empty unless the available-from date is today or later. */
  availability: string;
  /** A `data:` URL, because the PDF renderer has no network and no access token. */
  photoUrl: string | null;
  sections: PassportSection[];
};
