import type { Project } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { CATEGORY_STYLES, getCategoryName } from "../../utils/categories";
import { formatDate } from "../../utils/time";
import { HiddenBanner } from "../states/HiddenBanner";
import { Card } from "../ui/Card";
import { ExpandableText } from "../ui/ExpandableText";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ProjectStatusBadge } from "./ProjectStatusBadge";

const COLLAPSED_DESCRIPTION_LENGTH = 500;

export function ProjectHeader({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const statusBadge = <ProjectStatusBadge status={project.status} />;
  return (
    <Card>
      {project.hidden && <HiddenBanner />}
      <Row gap="md">
        <IconTile size={44} {...CATEGORY_STYLES[project.category]} />
        <Column fill>
          <Text variant="bodyStrong">{getCategoryName(project.category)}</Text>
          <Text variant="caption" color="secondary">
            {t("projects.detail.started", { date: formatDate(project.createdAt) })}
          </Text>
        </Column>
        {!isNarrowWindow && statusBadge}
      </Row>
      {isNarrowWindow && <Row>{statusBadge}</Row>}
      <Column gap="sm">
        <Text selectable role="heading" aria-level={2} variant="title">
          {project.title}
        </Text>
        {project.description !== "" && (
          <ExpandableText
            selectable
            text={project.description}
            maxLength={COLLAPSED_DESCRIPTION_LENGTH}
          />
        )}
      </Column>
    </Card>
  );
}
