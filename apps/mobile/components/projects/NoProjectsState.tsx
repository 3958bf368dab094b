import { router } from "expo-router";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectFilter } from "../../hooks/projects/projectQueries";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { EmptyState } from "../states/EmptyState";

export function NoProjectsState({ q, category, status, memberId }: ProjectFilter): ReactElement {
  const { t } = useTranslation();
  const isOwnList = useCurrentUser().id === memberId;
  const startAction = {
    label: t("projects.start"),
    onPress: (): void => router.push("/projects/new"),
  };
  if (q || category || status) {
    return (
      <EmptyState
        icon={SearchX}
        title={t("projects.list.noMatchTitle")}
        message={t("projects.list.noMatchMessage")}
        action={startAction}
      />
    );
  }
  const memberMessage = t(`projects.list.${isOwnList ? "emptyOwnMessage" : "emptyMemberMessage"}`);
  return (
    <EmptyState
      icon={FolderKanban}
      title={t("projects.list.emptyTitle")}
      message={memberId ? memberMessage : t("projects.list.emptyMessage")}
      action={isOwnList || !memberId ? startAction : undefined}
    />
  );
}
