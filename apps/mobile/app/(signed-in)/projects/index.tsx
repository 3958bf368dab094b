import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ProjectList } from "../../../components/projects/ProjectList";

export default function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return (
    <DetailScreen title={t("projects.title")}>
      <ProjectList memberId={memberId} />
    </DetailScreen>
  );
}
