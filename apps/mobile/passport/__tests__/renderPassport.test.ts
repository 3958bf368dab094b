import type { Profile } from "@crewgrid/api-client";

import { passport } from "../../i18n/locales/en/passport";
import { loadDocumentFonts } from "../../tests/support/loadDocumentFonts";
import { extractPdfPages, printWithChromium } from "../../tests/support/pdf";
import { createExperience, createFullProfile } from "../../tests/support/profileFixtures";
import { buildPassportContent } from "../buildPassportContent";
import { getDefaultOptions, type PassportOptions, TEMPLATE_NAMES } from "../passportOptions";
import { renderPassport } from "../renderPassport";

const MARKUP_TEXT = "H₂S <10 ppm, R&D <b>lead</b>";
const HEADINGS = Object.values(passport.document.headings).map((text) => text.toUpperCase());

async function renderDocument(profile: Profile, overrides: Partial<PassportOptions>) {
  const options = { ...getDefaultOptions("GB"), ...overrides };
  const source = { profile, email: "eilidh@example.com", photoUrl: null };
  return renderPassport(buildPassportContent(source, options), options, await loadDocumentFonts());
}

/** Returns the lines of each page of the real PDF. */
async function printPages(profile: Profile, overrides: Partial<PassportOptions>) {
  const pdf = await printWithChromium(await renderDocument(profile, overrides));
  return (await extractPdfPages(pdf)).map((page) => page.split("\n").filter(Boolean));
}

describe.each(TEMPLATE_NAMES)("the %s template", (template) => {
  describe("with one experience", () => {
    let pages: string[][];
    beforeAll(async () => {
      pages = await printPages(createFullProfile(), { template });
    });

    it("fits on one page", () => {
      expect(pages).toHaveLength(1);
    });

    it("prints the headings that hiring software recognises, each as one line", () => {
      const lines = pages.flat().map((line) => line.toUpperCase());

      expect(lines.filter((line) => HEADINGS.includes(line))).toEqual([
        "CAREER GOALS",
        "EXPERIENCE",
        "CERTIFICATIONS",
        "EDUCATION",
        "TRAINING",
        "SKILLS AND COMPETENCIES",
        "LANGUAGES",
        "HOBBIES",
      ]);
    });

    it("puts the employer on the same line as the dates", () => {
      expect(pages.flat()).toContainEqual(
        expect.stringMatching(/Brent Marine Mar 2018 – present$/),
      );
    });

    it("extracts letter pairs and punctuation as they were typed", () => {
      expect(pages.flat()).toContain(createExperience().description);
    });
  });

  describe("with 25 experiences", () => {
    const experiences = Array.from({ length: 25 }, (_, index) =>
      createExperience({
        employer: `Employer ${index + 1}`,
        description: "Planned and delivered a shutdown. ".repeat(1 + ((index * 7) % 30)).trim(),
      }),
    );
    let pages: string[][];
    beforeAll(async () => {
      pages = await printPages(createFullProfile({ experiences }), { template });
    });

    it("prints every experience once, in order", () => {
      expect(
        pages
          .flat()
          .join("\n")
          .match(/Employer \d+/g),
      ).toEqual(experiences.map(({ employer }) => employer));
    });

    it("has no blank page", () => {
      expect(pages).not.toContainEqual([]);
    });

    it("ends no page with a section heading or a job's header", () => {
      const lastLines = pages.map((lines) => lines.at(-1) ?? "");

      expect(
        lastLines.filter(
          (line) => HEADINGS.includes(line.toUpperCase()) || /Employer|Technician/.test(line),
        ),
      ).toEqual([]);
    });
  });

  describe("with unusual text", () => {
    let text: string;
    beforeAll(async () => {
      const profile = createFullProfile({
        careerGoals: MARKUP_TEXT,
        experiences: [
          createExperience({ title: "Senior Commissioning Engineer ".repeat(4).trim() }),
        ],
      });
      text = (await printPages(profile, { template })).flat().join("\n");
    });

    it("prints markup literally", () => {
      expect(text).toContain(MARKUP_TEXT);
    });

    it("keeps the dates beside the employer when a long title wraps", () => {
      expect(text).toContain("Brent Marine Mar 2018 – present");
    });
  });

  it("escapes markup in every field of the profile", async () => {
    const textFields =
      /^(name|headline|city|phone|careerGoals|title|employer|description|school|degree|field|issuer|provider)$/;
    const profile = JSON.parse(
      JSON.stringify(createFullProfile({ hobbies: [MARKUP_TEXT] })),
      (key, value) => (textFields.test(key) ? MARKUP_TEXT : value),
    );

    const { html } = await renderDocument(profile, { template });

    expect(html.match(/<b>/g)).toBeNull();
  });
});

it.each([
  ["a4", [595, 842]],
  ["letter", [612, 792]],
] as const)("prints on %s paper", async (paper, expectedSize) => {
  const pdf = await printWithChromium(await renderDocument(createFullProfile(), { paper }));

  const mediaBox = /MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/.exec(Buffer.from(pdf).toString("latin1"));

  expect(mediaBox?.slice(1).map((points) => Math.round(Number(points)))).toEqual(expectedSize);
});
