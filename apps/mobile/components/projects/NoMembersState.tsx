import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShareLink } from "../../hooks/useShareLink";
import { EmptyState } from "../states/EmptyState";

export function NoMembersState({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  return (
    <EmptyState
      icon={UsersRound}
      title={t("projects.members.emptyTitle")}
      message={t("projects.members.emptyMessage")}
      action={{
        label: t("projects.detail.share"),
        onPress: () => shareLink(`/projects/${projectId}`),
      }}
    />
  );
}
