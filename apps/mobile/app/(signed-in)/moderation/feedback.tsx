import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeedbackCard } from "../../../components/feedback/FeedbackCard";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ModerationEmptyState } from "../../../components/moderation/ModerationEmptyState";
import { PagedList } from "../../../components/states/PagedList";
import { useFeedbackQuery } from "../../../hooks/feedback/useFeedbackQuery";

export default function FeedbackListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFeedbackQuery();
  return (
    <DetailScreen title={t("moderation.feedback.title")}>
      <PagedList
        query={query}
        getKey={(feedback) => feedback.id}
        renderItem={(feedback) => <FeedbackCard feedback={feedback} />}
        emptyState={
          <ModerationEmptyState
            icon={MessageSquareText}
            title={t("moderation.feedback.emptyTitle")}
            message={t("moderation.feedback.emptyMessage")}
          />
        }
      />
    </DetailScreen>
  );
}
