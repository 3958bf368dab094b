import { strToU8 } from "fflate";

import { createProfile } from "../../tests/support/profileFixtures";
import { buildImportBody } from "../buildImportBody";
import { buildImportPreview } from "../buildImportPreview";
import { readImportFiles } from "../readImportFiles";

/** Runs files through the importer. `body` is the request with every entry selected. */
export async function previewFiles(
  contentByName: Record<string, string | Uint8Array>,
  profile = createProfile(),
) {
  const files = Object.entries(contentByName).map(([name, content]) => {
    const bytes = typeof content === "string" ? strToU8(content) : content;
    return { name, byteSize: bytes.byteLength, readBytes: async () => bytes };
  });
  const preview = buildImportPreview(await readImportFiles(files), profile);
  return { ...preview, body: buildImportBody(preview.entries) };
}
