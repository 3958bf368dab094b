import MessagesSquare from "lucide-react-native/icons/messages-square";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../states/EmptyState";

/** Has no action, because every screen that lists threads already offers "Start a thread". */
export function NoThreadsState({ q }: { q?: string }): ReactElement {
  const { t } = useTranslation();
  return q ? (
    <EmptyState
      icon={SearchX}
      title={t("forum.list.noMatchTitle")}
      message={t("common.noMatches", { query: q })}
    />
  ) : (
    <EmptyState
      icon={MessagesSquare}
      title={t("forum.list.emptyTitle")}
      message={t("forum.list.emptyMessage")}
    />
  );
}
