import type { Project } from "@crewgrid/api-client";
import { router } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CATEGORY_STYLES, getCategoryName } from "../../utils/categories";
import { formatMemberCount } from "../../utils/projects";
import { collapseWhitespace } from "../../utils/text";
import { HiddenBanner } from "../states/HiddenBanner";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ProjectStatusBadge } from "./ProjectStatusBadge";

export function ProjectCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/projects/${project.id}`)} style={{ gap: 10 }}>
      {project.hidden && <HiddenBanner />}
      <Row gap="md" align="flex-start">
        <IconTile size={44} {...CATEGORY_STYLES[project.category]} />
        <Column fill>
          <Text variant="heading" numberOfLines={3}>
            {project.title}
          </Text>
          <Text variant="caption" color="secondary">
            {getCategoryName(project.category)}
          </Text>
        </Column>
      </Row>
      {project.description !== "" && (
        <Text variant="label" weight="regular" color="secondary" numberOfLines={2}>
          {collapseWhitespace(project.description)}
        </Text>
      )}
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          <ProjectStatusBadge status={project.status} />
          {project.role && <Badge tone="primary" label={t(`projects.roles.${project.role}`)} />}
        </Row>
        <Row gap="xs">
          <Icon icon={UsersRound} size={15} color="secondary" />
          <Text variant="caption" color="secondary">
            {formatMemberCount(project.memberCount)}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}
