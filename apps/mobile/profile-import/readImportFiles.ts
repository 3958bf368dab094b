import { UserFacingError } from "../api/errors";
import { t } from "../i18n";
import { BYTES_PER_MEGABYTE } from "../utils/fileSize";
import { extractLinkedInFiles } from "./extractLinkedInFiles";
import {
  MAX_ARCHIVE_MEGABYTES,
  MAX_FILE_ENTRIES,
  MAX_IMPORT_MEGABYTES,
  MAX_TEXT_FILE_MEGABYTES,
} from "./limits";
import { readJsonResume } from "./readJsonResume";
import { readLinkedInCsv } from "./readLinkedInCsv";
import type { SourceItem } from "./sourceContent";

/** `readBytes` is called only for a file of a supported type and size. */
type ImportFile = { name: string; byteSize: number; readBytes: () => Promise<Uint8Array> };

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(t("profileImport.problems.notUtf8"));
  }
}

async function readText({ byteSize, readBytes }: ImportFile): Promise<string> {
  if (byteSize > MAX_TEXT_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    const limit = MAX_TEXT_FILE_MEGABYTES;
    throw new UserFacingError(t("profileImport.problems.fileTooLarge", { limit }));
  }
  const text = decodeUtf8(await readBytes()).normalize();
  if (!text.trim()) {
    throw new UserFacingError(t("profileImport.problems.emptyFile"));
  }
  return text;
}

async function readArchive({ byteSize, readBytes }: ImportFile): Promise<SourceItem[]> {
  if (byteSize > MAX_ARCHIVE_MEGABYTES * BYTES_PER_MEGABYTE) {
    const limit = MAX_ARCHIVE_MEGABYTES;
    throw new UserFacingError(t("profileImport.problems.archiveTooLarge", { limit }));
  }
  const files = extractLinkedInFiles(await readBytes());
  if (files.length === 0) {
    throw new UserFacingError(t("profileImport.problems.noProfileFiles"));
  }
  return readFilesInSequence(files.map((file) => ({ ...file, readBytes: async () => file.bytes })));
}

async function readByExtension(file: ImportFile): Promise<SourceItem[]> {
  switch (file.name.split(".").at(-1)?.toLowerCase()) {
    case "zip":
      return readArchive(file);
    case "json":
      return readJsonResume(file.name, await readText(file));
    case "csv":
    case "tsv":
    case "txt":
      return readLinkedInCsv(file.name, await readText(file));
    default:
      throw new UserFacingError(t("profileImport.problems.unsupportedType"));
  }
}

async function readImportFile(file: ImportFile): Promise<SourceItem[]> {
  try {
    const items = await readByExtension(file);
    if (items.length > MAX_FILE_ENTRIES) {
      const limit = MAX_FILE_ENTRIES;
      throw new UserFacingError(t("profileImport.problems.tooManyEntries", { limit }));
    }
    return items;
  } catch (error) {
    if (error instanceof UserFacingError) {
      return [{ location: file.name, reason: error.message }];
    }
    throw error;
  }
}

/** Keeps at most one archive in memory. */
async function readFilesInSequence(files: ImportFile[]): Promise<SourceItem[]> {
  const items: SourceItem[] = [];
  for (const file of files) {
    items.push(...(await readImportFile(file)));
  }
  return items;
}

/** Reads picked files on the device. A file that cannot be read becomes one problem. */
export async function readImportFiles(files: ImportFile[]): Promise<SourceItem[]> {
  const items = await readFilesInSequence(files);
  const { byteLength } = new TextEncoder().encode(JSON.stringify(items));
  if (byteLength > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
    const reason = t("profileImport.problems.importTooLarge", { limit: MAX_IMPORT_MEGABYTES });
    return [{ location: files.map(({ name }) => name).join(", "), reason }];
  }
  return items;
}
