import { type ProjectStatus, zProjectStatus } from "@crewgrid/api-client";

import { t } from "../i18n";
import type { Tone } from "../theme/tokens";
import { formatCount } from "./counts";

export const PROJECT_STATUS_TONES: Record<ProjectStatus, Tone> = {
  planning: "info",
  active: "success",
  completed: "neutral",
};

export const PROJECT_STATUS_OPTIONS = zProjectStatus.options.map((value) => ({
  value,
  label: t(`projects.statuses.${value}`),
}));

export function formatMemberCount(count: number): string {
  return t("projects.memberCount", { count, formattedCount: formatCount(count) });
}
