import { type UnzipFileInfo, unzipSync } from "fflate";

import { UserFacingError } from "../api/errors";
import { t } from "../i18n";
import { BYTES_PER_MEGABYTE } from "../utils/fileSize";
import { MAX_TEXT_FILE_MEGABYTES } from "./limits";
import { LINKEDIN_FILES } from "./linkedInFiles";

type ArchivedFile = {
  name: string;
  byteSize: number;
  /** Empty for a file past the size limit, which is not decompressed. */
  bytes: Uint8Array;
};

function getFileName(path: string): string {
  return path.split(/[/\\]/).at(-1) ?? path;
}

/** Decompresses the first copy of each profile file, at any depth, and nothing else. */
export function extractLinkedInFiles(archive: Uint8Array): ArchivedFile[] {
  const remainingNames = new Set(
    LINKEDIN_FILES.map(({ baseName }) => `${baseName.toLowerCase()}.csv`),
  );
  const profileFiles: UnzipFileInfo[] = [];

  function selectFile(file: UnzipFileInfo): boolean {
    const isProfileFile = remainingNames.delete(getFileName(file.name).toLowerCase());
    if (isProfileFile) {
      profileFiles.push(file);
    }
    return isProfileFile && file.originalSize <= MAX_TEXT_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
  }

  try {
    const bytesByPath = unzipSync(archive, { filter: selectFile });
    return profileFiles.map(({ name: path, originalSize }) => ({
      name: getFileName(path),
      byteSize: originalSize,
      bytes: bytesByPath[path] ?? new Uint8Array(),
    }));
  } catch {
    throw new UserFacingError(t("profileImport.problems.damagedArchive"));
  }
}
