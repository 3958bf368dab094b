import type { Profile } from "@crewgrid/api-client";

import {
  createCertification,
  createExperience,
  createFullProfile,
  createProfile,
} from "../../tests/support/profileFixtures";
import { buildPassportContent } from "../buildPassportContent";
import { getDefaultOptions, type PassportOptions } from "../passportOptions";

const NOW = new Date(2027, 0, 15);
const PHOTO_URL = "data:image/jpeg;base64,AAAA";
const medical = createCertification({ name: "OEUK Offshore Medical", isPrivate: true });

function buildContent(profile: Profile, options: Partial<PassportOptions> = {}) {
  const source = { profile, email: "eilidh@example.com", photoUrl: PHOTO_URL };
  return buildPassportContent(source, { ...getDefaultOptions("GB"), ...options }, NOW);
}

it("leaves out a section that has no entries", () => {
  const { sections } = buildContent(createProfile({ hobbies: ["Chess"] }));

  expect(sections.map(({ name }) => name)).toEqual(["hobbies"]);
});

it("leaves out an excluded section", () => {
  const { sections } = buildContent(createFullProfile(), { excludedSections: ["hobbies"] });

  expect(sections.map(({ name }) => name)).not.toContain("hobbies");
});

it("puts a graduate's education before their experience", () => {
  const { sections } = buildContent(createFullProfile({ memberType: "graduate" }));

  expect(sections.slice(0, 3).map(({ name }) => name)).toEqual([
    "careerGoals",
    "educations",
    "experiences",
  ]);
});

it("leaves out private certifications by default", () => {
  expect(buildContent(createProfile({ certifications: [medical] })).sections).toEqual([]);
});

it("includes private certifications on request", () => {
  const profile = createProfile({ certifications: [medical] });

  const { sections } = buildContent(profile, { includesPrivateCertifications: true });

  expect(sections).toMatchObject([{ entries: [{ title: "OEUK Offshore Medical" }] }]);
});

it("leaves out the photo by default", () => {
  expect(buildContent(createProfile()).photoUrl).toBeNull();
});

it("leaves out the email address and phone number on request", () => {
  const content = buildContent(createProfile(), { includesEmail: false, includesPhone: false });

  expect(content.contactDetails).toEqual(["Aberdeen, United Kingdom"]);
});

it("prints a future available-from date", () => {
  const content = buildContent(createProfile({ availableFrom: "2027-04-01" }));

  expect(content.availability).toBe("Available from 1 Apr 2027");
});

it("leaves out a past available-from date", () => {
  const content = buildContent(createProfile({ availableFrom: "2026-04-01" }));

  expect(content.availability).toBe("");
});

it("does not call an undated experience present", () => {
  const profile = createProfile({ experiences: [createExperience({ startDate: null })] });

  expect(buildContent(profile).sections).toMatchObject([{ entries: [{ dates: "" }] }]);
});

it.each([
  ["valid to Jan 2027", { expiryDate: "2027-01" }],
  ["expired 14 Jan 2027", { expiryDate: "2027-01-14" }],
  ["issued Aug 2025", { expiryDate: null }],
  ["issued Aug 2025, expiry not stated", { expiryDate: null, isExpiryMissing: true }],
])("formats a certification's validity as %s", (expectedDates, overrides) => {
  const profile = createProfile({ certifications: [createCertification(overrides)] });

  expect(buildContent(profile).sections).toMatchObject([{ entries: [{ dates: expectedDates }] }]);
});

it.each([
  ["US", "letter"],
  ["NO", "a4"],
])("defaults the paper in %s to %s", (countryCode, expectedPaper) => {
  expect(getDefaultOptions(countryCode).paper).toBe(expectedPaper);
});
