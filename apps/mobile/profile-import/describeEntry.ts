import { t } from "../i18n";
import { formatDateRange, formatPartialDate } from "../utils/partialDate";
import { COMPETENCY_LEVEL_NAMES } from "../utils/profileSections";
import { joinDetails } from "../utils/text";
import type { EntryContents } from "./entrySchemas";
import type { EntryKind } from "./sourceContent";

export type EntryDescription = { label: string; details?: string };

const DESCRIBERS: { [Kind in EntryKind]: (content: EntryContents[Kind]) => EntryDescription } = {
  name: ({ text }) => ({ label: text, details: t("profileImport.kinds.name") }),
  headline: ({ text }) => ({ label: text, details: t("profileImport.kinds.headline") }),
  careerGoals: ({ text }) => ({ label: text, details: t("profileImport.kinds.careerGoals") }),
  experiences: ({ title, employer, startDate, endDate }) => ({
    label: title || employer,
    details: joinDetails(title && employer, formatDateRange(startDate, endDate)),
  }),
  educations: ({ school, degree, field, startDate, endDate }) => ({
    label: school,
    details: joinDetails(degree, field, formatDateRange(startDate, endDate)),
  }),
  certifications: ({ name, issuer, issueDate, expiryDate }) => ({
    label: name,
    details: joinDetails(
      issuer,
      expiryDate
        ? formatDateRange(issueDate, expiryDate)
        : issueDate && formatPartialDate(issueDate),
    ),
  }),
  trainings: ({ name, provider, date }) => ({
    label: name,
    details: joinDetails(provider, date && formatPartialDate(date)),
  }),
  competencies: ({ name, level }) => ({
    label: name,
    details: level ? COMPETENCY_LEVEL_NAMES[level - 1] : undefined,
  }),
  languages: ({ name, level }) => ({
    label: name,
    details: level ? t(`profiles.languageLevels.${level}`) : undefined,
  }),
  hobbies: ({ name }) => ({ label: name }),
};

/** The two lines by which the preview shows an entry. */
export function describeEntry<Kind extends EntryKind>(
  kind: Kind,
  content: EntryContents[Kind],
): EntryDescription {
  return DESCRIBERS[kind](content);
}
