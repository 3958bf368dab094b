import { t } from "../i18n";
import { formatCount } from "./counts";

export function formatThreadCount(count: number): string {
  return t("forum.threadCount", { count, formattedCount: formatCount(count) });
}

export function formatReplyCount(count: number): string {
  return t("forum.replyCount", { count, formattedCount: formatCount(count) });
}
