import { t } from "../i18n";

const BYTES_PER_KILOBYTE = 1024;

export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** "48 KB" or "5.1 MB". It rounds up, so that a file past a limit never reads as equal to it. */
export function formatFileSize(byteSize: number): string {
  return byteSize < BYTES_PER_MEGABYTE
    ? t("passport.cv.kilobytes", { size: Math.ceil(byteSize / BYTES_PER_KILOBYTE) })
    : t("passport.cv.megabytes", { size: Math.ceil((10 * byteSize) / BYTES_PER_MEGABYTE) / 10 });
}
