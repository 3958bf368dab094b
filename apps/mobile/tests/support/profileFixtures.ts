import type { Certification, Experience, Profile } from "@crewgrid/api-client";

export const RECORD_IDS = { id: "entry-id", userId: "user-id" };

export function createExperience(overrides: Partial<Experience> = {}): Experience {
  return {
    ...RECORD_IDS,
    title: "Lead E&I Technician",
    employer: "Brent Marine",
    companyId: null,
    companyLogoUrl: null,
    startDate: "2018-03",
    endDate: null,
    description: "Lead a team of six offshore. Cut false fire alarms by 60% (2019-2021).",
    ...overrides,
  };
}

export function createCertification(overrides: Partial<Certification> = {}): Certification {
  return {
    ...RECORD_IDS,
    name: "FOET with CA-EBS",
    issuer: "OPITO",
    catalogueId: null,
    issueDate: "2025-08",
    expiryDate: "2029-08",
    isExpiryMissing: false,
    isPrivate: false,
    ...overrides,
  };
}

/** A profile with no entries. It lacks the counts and the relationship, which no document uses. */
export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    name: "Eilidh Munro",
    headline: "E&I Technician, moving into offshore wind",
    photoUrl: null,
    memberType: "professional",
    country: "GB",
    city: "Aberdeen",
    phone: "+44 7700 900123",
    availableFrom: null,
    careerGoals: "",
    experiences: [],
    educations: [],
    certifications: [],
    trainings: [],
    competencies: [],
    languages: [],
    hobbies: [],
    ...overrides,
  } as Profile;
}

/** A profile with an entry in each of the eight sections. */
export function createFullProfile(overrides: Partial<Profile> = {}): Profile {
  return createProfile({
    careerGoals: "Lead a service team within three years.",
    experiences: [createExperience()],
    educations: [
      {
        ...RECORD_IDS,
        school: "Granite City College",
        degree: "HND",
        field: "Electrical Engineering",
        startDate: "2012",
        endDate: "2014",
      },
    ],
    certifications: [createCertification()],
    trainings: [
      {
        ...RECORD_IDS,
        name: "HV switching",
        provider: "Brent Marine",
        hours: 40,
        date: "2022-05",
      },
    ],
    competencies: [{ ...RECORD_IDS, name: "PLC fault finding", level: 4 }],
    languages: [{ name: "Norwegian", level: "limited_working" }],
    hobbies: ["Sea kayaking"],
    ...overrides,
  });
}
