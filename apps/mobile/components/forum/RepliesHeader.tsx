import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatReplyCount } from "../../utils/forum";
import { Button } from "../ui/Button";
import { SectionHeader } from "../ui/SectionHeader";

type RepliesHeaderProps = { replyCount: number; isNewestFirst: boolean; onReverse: () => void };

export function RepliesHeader({
  replyCount,
  isNewestFirst,
  onReverse,
}: RepliesHeaderProps): ReactElement {
  const { t } = useTranslation();
  const orderName = t(`forum.replies.orders.${isNewestFirst ? "newest" : "oldest"}`);
  return (
    <SectionHeader
      title={replyCount > 0 ? formatReplyCount(replyCount) : t("forum.replies.title")}
      action={
        replyCount > 1 && (
          <Button
            variant="text"
            size="small"
            icon={ArrowDownUp}
            label={orderName}
            accessibilityLabel={t("common.labelWithValue", {
              label: t("forum.replies.order"),
              value: orderName,
            })}
            onPress={onReverse}
          />
        )
      }
    />
  );
}
