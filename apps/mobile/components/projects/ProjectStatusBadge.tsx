import type { ProjectStatus } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PROJECT_STATUS_TONES } from "../../utils/projects";
import { Badge } from "../ui/Badge";

export function ProjectStatusBadge({ status }: { status: ProjectStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={PROJECT_STATUS_TONES[status]} label={t(`projects.statuses.${status}`)} />;
}
