import type { Certification, Profile } from "@crewgrid/api-client";

import { t } from "../i18n";
import { getCertificationStatus } from "../utils/certificationStatus";
import { formatLocation } from "../utils/countries";
import { isEarlyCareer } from "../utils/memberTypes";
import { formatDateRange, formatPartialDate, getPeriodEnd } from "../utils/partialDate";
import { formatQualification } from "../utils/profileSections";
import type { PassportContent, PassportSection, SectionBody } from "./PassportContent";
import {
  PASSPORT_SECTIONS,
  type PassportOptions,
  type PassportSectionName,
} from "./passportOptions";

type PassportSource = { profile: Profile; email: string; photoUrl: string | null };

function joinWithCommas(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(", ");
}

function formatValidity(certification: Certification, now: Date): string {
  const { issueDate, expiryDate, isExpiryMissing } = certification;
  if (expiryDate) {
    const key = getCertificationStatus(certification, now) === "expired" ? "expired" : "validTo";
    return t(`passport.document.${key}`, { date: formatPartialDate(expiryDate) });
  }
  return joinWithCommas(
    issueDate && t("passport.document.issued", { date: formatPartialDate(issueDate) }),
    isExpiryMissing && t("passport.document.expiryMissing"),
  );
}

function formatAvailability({ availableFrom }: Profile, now: Date): string {
  if (!availableFrom || getPeriodEnd(availableFrom) < now) return "";
  return t("profiles.availableFrom", { date: formatPartialDate(availableFrom) });
}

function formatLanguage({ name, level }: Profile["languages"][number]): string {
  if (!level) return name;
  const levelName = t(`profiles.languageLevels.${level}`).toLowerCase();
  return t("passport.document.language", { name, level: levelName });
}

function buildSectionBodies(profile: Profile, now: Date): Record<PassportSectionName, SectionBody> {
  return {
    careerGoals: { layout: "paragraphs", entries: [profile.careerGoals].filter(Boolean) },
    experiences: {
      layout: "history",
      entries: profile.experiences.map(({ title, employer, startDate, endDate, description }) => ({
        title,
        organization: employer,
        dates: formatDateRange(startDate, endDate),
        description,
      })),
    },
    certifications: {
      layout: "list",
      entries: profile.certifications.map((certification) => ({
        title: certification.name,
        organization: certification.issuer,
        dates: formatValidity(certification, now),
      })),
    },
    educations: {
      layout: "history",
      entries: profile.educations.map(({ degree, field, school, startDate, endDate }) => ({
        title: formatQualification({ degree, field }),
        organization: school,
        dates: formatDateRange(startDate, endDate),
      })),
    },
    trainings: {
      layout: "list",
      entries: profile.trainings.map(({ name, provider, hours, date }) => ({
        title: name,
        organization: provider,
        dates: joinWithCommas(
          hours !== null && t("profiles.hours", { count: hours }),
          date && formatPartialDate(date),
        ),
      })),
    },
    competencies: { layout: "inline", entries: profile.competencies.map(({ name }) => name) },
    languages: { layout: "inline", entries: profile.languages.map(formatLanguage) },
    hobbies: { layout: "inline", entries: profile.hobbies },
  };
}

/** The CV of a student or a graduate has education before experience. */
function getSectionOrder({ memberType }: Profile): PassportSectionName[] {
  const leadingNames: PassportSectionName[] = isEarlyCareer(memberType)
    ? ["careerGoals", "educations"]
    : [];
  return [...leadingNames, ...PASSPORT_SECTIONS.filter((name) => !leadingNames.includes(name))];
}

/** Returns all eight sections in print order, also those that are empty or excluded. */
export function listPassportSections(
  profile: Profile,
  { includesPrivateCertifications }: PassportOptions,
  now: Date = new Date(),
): PassportSection[] {
  const certifications = profile.certifications.filter(
    ({ isPrivate }) => includesPrivateCertifications || !isPrivate,
  );
  const bodies = buildSectionBodies({ ...profile, certifications }, now);
  return getSectionOrder(profile).map((name) => ({
    ...bodies[name],
    name,
    heading: t(`passport.document.headings.${name}`),
  }));
}

/** Selects and formats what the Passport prints. */
export function buildPassportContent(
  { profile, email, photoUrl }: PassportSource,
  options: PassportOptions,
  now: Date = new Date(),
): PassportContent {
  const contactDetails = [
    formatLocation(profile.city, profile.country),
    options.includesEmail && email,
    options.includesPhone && profile.phone,
  ];
  return {
    name: profile.name,
    headline: profile.headline,
    contactDetails: contactDetails.filter((detail): detail is string => Boolean(detail)),
    availability: formatAvailability(profile, now),
    photoUrl: options.includesPhoto ? photoUrl : null,
    sections: listPassportSections(profile, options, now).filter(
      ({ name, entries }) => entries.length > 0 && !options.excludedSections.includes(name),
    ),
  };
}
