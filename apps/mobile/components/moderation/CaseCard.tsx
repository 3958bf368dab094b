import type { ReportCase, ReportTargetType } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import Briefcase from "lucide-react-native/icons/briefcase";
import Building from "lucide-react-native/icons/building";
import FileText from "lucide-react-native/icons/file-text";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Reply from "lucide-react-native/icons/reply";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTimeAgo } from "../../hooks/useAge";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { MemberRow } from "../members/MemberRow";
import { OfflineNotice } from "../states/OfflineNotice";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { CaseDecisionButtons } from "./CaseDecisionButtons";
import { CaseMenu } from "./CaseMenu";
import { CaseSnapshot } from "./CaseSnapshot";
import { groupReportsBySnapshot } from "./groupReportsBySnapshot";

const TARGET_ICONS: Record<ReportTargetType, LucideIcon> = {
  post: FileText,
  comment: MessageCircle,
  thread: MessagesSquare,
  reply: Reply,
  project: FolderKanban,
  job: Briefcase,
  company: Building,
  profile: User,
  message: Mail,
};

const STATUS_TONES = { open: "error", actioned: "warning", dismissed: "neutral" } as const;

function CaseAuthors({ reportCase }: { reportCase: ReportCase }): ReactElement[] {
  const { t } = useTranslation();
  const { authors, companyName, suspendedAuthorIds } = reportCase;
  return authors.map((author) => (
    <MemberRow
      key={author.userId}
      member={author}
      avatarSize={40}
      numberOfLines={1}
      subtitle={
        companyName ? t("moderation.reports.companyAdmin", { name: companyName }) : author.headline
      }
      trailing={
        suspendedAuthorIds.includes(author.userId) && (
          <Badge tone="error" label={t("moderation.reports.suspended")} />
        )
      }
    />
  ));
}

/** Every report on one target. A decision unmounts it, so key it by the case's id. */
export function CaseCard({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { t } = useTranslation();
  const { targetType, status, statusChangedAt, authors, reportCount, reports } = reportCase;
  const age = useTimeAgo(statusChangedAt);
  const moderatorId = useCurrentUser().id;
  const isOwnContent = authors.some(({ userId }) => userId === moderatorId);
  const latestCaption = targetType === "message" ? "messageSnapshot" : "snapshot";
  return (
    <RowGroup>
      <ListRow
        icon={TARGET_ICONS[targetType]}
        tone={STATUS_TONES[status]}
        title={t(`moderation.targets.${targetType}`)}
        subtitle={joinDetails(
          t("moderation.reports.reportCount", { count: reportCount }),
          t(`moderation.reports.statuses.${status}.age`, { age }),
        )}
        action={<CaseMenu reportCase={reportCase} />}
      />
      <Column style={{ paddingTop: authors.length ? 0 : spacing.md, paddingBottom: spacing.md }}>
        <CaseAuthors reportCase={reportCase} />
        <Column gap="md">
          {groupReportsBySnapshot(reports).map((group, index) => (
            <CaseSnapshot
              key={group[0].id}
              caption={t(`moderation.reports.${index === 0 ? latestCaption : "earlierSnapshot"}`)}
              reports={group}
            />
          ))}
          {reportCount > reports.length && (
            <Text variant="caption" color="secondary">
              {t("moderation.reports.earlierReports", { count: reportCount - reports.length })}
            </Text>
          )}
          {isOwnContent ? (
            <Banner message={t("moderation.reports.ownContent")} />
          ) : (
            <>
              <OfflineNotice />
              <CaseDecisionButtons reportCase={reportCase} />
            </>
          )}
        </Column>
      </Column>
    </RowGroup>
  );
}
