import type { Profile } from "@crewgrid/api-client";

import { t } from "../i18n";
import type { FileContent } from "../platform/PlatformServices";
import { COMPETENCY_LEVEL_NAMES } from "../utils/profileSections";

/** The format's schema allows neither null nor an empty date, so unknown values are left out. */
function omitEmptyValue(_key: string, value: unknown): unknown {
  return value === null || value === "" ? undefined : value;
}

/** Such files are often published, so private certifications are never in one. */
export function exportJsonResume(
  profile: Profile,
  email: string,
): FileContent & { content: string } {
  const resume = {
    basics: {
      name: profile.name,
      label: profile.headline,
      email,
      phone: profile.phone,
      summary: profile.careerGoals,
      location: { city: profile.city, countryCode: profile.country },
    },
    work: profile.experiences.map(({ employer, title, startDate, endDate, description }) => ({
      name: employer,
      position: title,
      startDate,
      endDate,
      summary: description,
    })),
    education: profile.educations.map(({ school, degree, field, startDate, endDate }) => ({
      institution: school,
      studyType: degree,
      area: field,
      startDate,
      endDate,
    })),
    certificates: profile.certifications
      .filter(({ isPrivate }) => !isPrivate)
      .map(({ name, issuer, issueDate, expiryDate }) => ({
        name,
        issuer,
        date: issueDate,
        expiryDate,
      })),
    training: profile.trainings.map(({ name, provider, hours, date }) => ({
      name,
      provider,
      hours,
      date,
    })),
    skills: profile.competencies.map(({ name, level }) => ({
      name,
      level: level && COMPETENCY_LEVEL_NAMES[level - 1],
    })),
    languages: profile.languages.map(({ name, level }) => ({
      language: name,
      fluency: level && t(`profiles.languageLevels.${level}`),
    })),
    interests: profile.hobbies.map((name) => ({ name })),
  };
  return {
    name: t("profileImport.export.fileName", { name: profile.name }),
    type: "application/json",
    content: JSON.stringify(resume, omitEmptyValue, 2),
  };
}
