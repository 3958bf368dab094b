import type { Project } from "@crewgrid/api-client";
import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteProjectMutation } from "../../hooks/projects/projectMutations";
import { useGoBack } from "../../hooks/useGoBack";
import { useShareLink } from "../../hooks/useShareLink";
import { showSuccessToast } from "../../utils/toast";
import { ContentMenu } from "../moderation/ContentMenu";

export function ProjectMenu({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/community?tab=projects");
  const shareLink = useShareLink();
  const deletion = useDeleteProjectMutation(project.id, () => {
    showSuccessToast(t("projects.detail.deleted"));
    goBack();
  });
  const path = `/projects/${project.id}`;
  const canTransfer = project.role === "owner" && !project.hidden;
  return (
    <ContentMenu
      targetType="project"
      targetId={project.id}
      authorId={project.ownerId}
      labels={t("projects.detail.menuLabels", { returnObjects: true })}
      extraActions={[
        { label: t("projects.detail.share"), icon: Share, onPress: () => shareLink(path) },
        canTransfer && {
          label: t("projects.transfer.action"),
          icon: ArrowRightLeft,
          onPress: () => router.push(`${path}/transfer`),
        },
      ]}
      onEdit={() => router.push(`${path}/edit`)}
      deletion={deletion}
    />
  );
}
