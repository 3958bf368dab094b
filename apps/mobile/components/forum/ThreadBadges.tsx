import type { ForumThread } from "@crewgrid/api-client";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CategoryBadge } from "../categories/CategoryBadge";
import { Badge } from "../ui/Badge";
import { Row } from "../ui/Stack";

type ThreadBadgesProps = { thread: ForumThread; showsCategory: boolean };

export function ThreadBadges({ thread, showsCategory }: ThreadBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  if (!showsCategory && !thread.answer) return null;
  return (
    <Row wrap gap="sm">
      {showsCategory && <CategoryBadge category={thread.category} />}
      {thread.answer && (
        <Badge tone="success" icon={CircleCheck} label={t("forum.answer.answered")} />
      )}
    </Row>
  );
}
