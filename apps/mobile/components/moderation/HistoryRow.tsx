import type { ModerationAction, ModerationActionKind } from "@crewgrid/api-client";
import Check from "lucide-react-native/icons/check";
import EyeOff from "lucide-react-native/icons/eye-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/text";
import { formatDate, formatTime } from "../../utils/time";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { Text } from "../ui/Text";

const ACTION_STYLES: Record<ModerationActionKind, Pick<ListRowProps, "icon" | "tone">> = {
  hide: { icon: EyeOff, tone: "warning" },
  dismiss: { icon: Check, tone: "neutral" },
  undo: { icon: Undo2, tone: "info" },
  suspend: { icon: UserX, tone: "error" },
  restore: { icon: UserCheck, tone: "success" },
};

export function HistoryRow({ action }: { action: ModerationAction }): ReactElement {
  const { t } = useTranslation();
  const { kind, moderator, member, targetType, excerpt, reason, createdAt } = action;
  const quotation = excerpt && t("moderation.history.quotation", { text: excerpt });
  const details = targetType ? joinDetails(member?.name, quotation) : reason;
  return (
    <ListRow
      {...ACTION_STYLES[kind]}
      title={t(`moderation.history.actions.${kind}`, {
        moderator: moderator?.name ?? t("moderation.history.formerModerator"),
        member: member?.name ?? t("common.deletedMember"),
        noun: targetType ? t(`moderation.targetNouns.${targetType}`) : "",
      })}
    >
      {details ? (
        <Text variant="caption" numberOfLines={2}>
          {details}
        </Text>
      ) : null}
      <Text variant="small" color="secondary">
        {joinDetails(formatDate(createdAt), formatTime(createdAt))}
      </Text>
    </ListRow>
  );
}
