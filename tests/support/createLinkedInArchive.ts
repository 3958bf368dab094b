import { strToU8, zipSync } from "fflate";

import type { FileContent } from "../../apps/mobile/platform/PlatformServices";

const LINES_BY_FILE_NAME = {
  "Profile.csv": [
    "First Name,Last Name,Headline,Summary",
    'Adaeze,Obi,"Assistant Driller, deep water",',
  ],
  "Positions.csv": [
    "Company Name,Title,Description,Location,Started On,Finished On",
    "Kestrel Drilling,Assistant Driller,Runs the night crew.,Lagos,Mar 2019,",
    "Delta Marine,Roustabout,,,2015,February 2019",
    "Harbour Works,Deckhand,,,2014,2013",
  ],
  "Certifications.csv": [
    "Name,Url,Authority,Started On,Finished On,License Number",
    "BOSIET,,OPITO,Aug 2024,Aug 2028,",
  ],
  "Skills.csv": ["Name", "Well control", "Rigging"],
  "Languages.csv": ["Name,Proficiency", "Yoruba,Native or bilingual proficiency"],
  "messages.csv": ["FROM,TO,CONTENT", "Tunde,Adaeze,A private message"],
};

/** A fictional member's archive: a name, a headline, six valid entries and one invalid position. */
export function createLinkedInArchive(): FileContent {
  const files = Object.entries(LINES_BY_FILE_NAME).map(([name, lines]) => [
    name,
    strToU8(lines.join("\n")),
  ]);
  const content = new Uint8Array(zipSync(Object.fromEntries(files)));
  return { name: "export.zip", type: "application/zip", content };
}
