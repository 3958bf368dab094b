/** An archive is held in memory while its profile files are decompressed. */
export const MAX_ARCHIVE_MEGABYTES = 100;

/** Applies to a CSV or JSON file, picked alone or decompressed from an archive. */
export const MAX_TEXT_FILE_MEGABYTES = 1;

/** Applies to all entries together. It is the server's limit on a JSON body, and bounds the draft. */
export const MAX_IMPORT_MEGABYTES = 1;

/** The server's limit on the entries of one profile section. */
export const MAX_SECTION_ENTRIES = 200;

/** Bounds the time that validation takes, and the length of the preview. */
export const MAX_FILE_ENTRIES = 2_000;
