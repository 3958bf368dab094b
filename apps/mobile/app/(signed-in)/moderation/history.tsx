import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { HistoryRow } from "../../../components/moderation/HistoryRow";
import { ModerationEmptyState } from "../../../components/moderation/ModerationEmptyState";
import { RowsSkeleton } from "../../../components/skeletons/RowsSkeleton";
import { PagedList } from "../../../components/states/PagedList";
import { useModerationActionsQuery } from "../../../hooks/moderation/caseQueries";

export default function ModerationHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useModerationActionsQuery();
  return (
    <DetailScreen title={t("moderation.history.title")}>
      <PagedList
        variant="rows"
        query={query}
        getKey={(action) => action.id}
        renderItem={(action) => <HistoryRow action={action} />}
        skeleton={<RowsSkeleton leading="square" />}
        emptyState={
          <ModerationEmptyState
            icon={ScrollText}
            title={t("moderation.history.emptyTitle")}
            message={t("moderation.history.emptyMessage")}
          />
        }
      />
    </DetailScreen>
  );
}
