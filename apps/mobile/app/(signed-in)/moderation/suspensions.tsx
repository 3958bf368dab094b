import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ModerationEmptyState } from "../../../components/moderation/ModerationEmptyState";
import { SuspensionRow } from "../../../components/moderation/SuspensionRow";
import { PagedList } from "../../../components/states/PagedList";
import { useSuspensionsQuery } from "../../../hooks/moderation/suspensionQueries";

export default function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSuspensionsQuery();
  return (
    <DetailScreen title={t("moderation.suspensions.title")}>
      <PagedList
        variant="rows"
        query={query}
        getKey={(suspension) => suspension.userId}
        renderItem={(suspension) => (
          <SuspensionRow key={suspension.userId} suspension={suspension} />
        )}
        emptyState={
          <ModerationEmptyState
            icon={UserCheck}
            tone="success"
            title={t("moderation.suspensions.emptyTitle")}
            message={t("moderation.suspensions.emptyMessage")}
          />
        }
      />
    </DetailScreen>
  );
}
