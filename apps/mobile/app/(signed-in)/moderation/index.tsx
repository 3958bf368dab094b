import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Flag from "lucide-react-native/icons/flag";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Receipt from "lucide-react-native/icons/receipt";
import ScrollText from "lucide-react-native/icons/scroll-text";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { RowsSkeleton } from "../../../components/skeletons/RowsSkeleton";
import { QueryView } from "../../../components/states/QueryView";
import { CountBadge } from "../../../components/ui/CountBadge";
import { ListRow } from "../../../components/ui/ListRow";
import { RowGroup } from "../../../components/ui/RowGroup";
import { useModerationCountsQuery } from "../../../hooks/moderation/caseQueries";

const QUEUES = [
  {
    name: "reports",
    icon: Flag,
    tone: "error",
    titleKey: "moderation.reports.title",
    countField: "reportCount",
  },
  {
    name: "plan-orders",
    icon: Receipt,
    tone: "primary",
    titleKey: "companies.decisions.planOrder.queueTitle",
    countField: "planOrderCount",
  },
  {
    name: "verifications",
    icon: BadgeCheck,
    tone: "info",
    titleKey: "companies.decisions.verification.queueTitle",
    countField: "verificationCount",
  },
] as const;

const RECORD_LISTS = [
  { name: "feedback", icon: MessageSquareText },
  { name: "suspensions", icon: UserX },
  { name: "history", icon: ScrollText },
] as const;

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useModerationCountsQuery();
  return (
    <DetailScreen title={t("moderation.title")}>
      <QueryView query={query} skeleton={<RowsSkeleton leading="square" />}>
        {(counts) => (
          <ScrollContent>
            <RowGroup title={t("moderation.overview.queues")}>
              {QUEUES.map(({ name, icon, tone, titleKey, countField }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  title={t(titleKey)}
                  subtitle={t("moderation.overview.waiting", { count: counts[countField] })}
                  trailing={<CountBadge count={counts[countField]} />}
                  hasChevron
                  onPress={() => router.push(`/moderation/${name}`)}
                />
              ))}
            </RowGroup>
            <RowGroup title={t("moderation.overview.records")}>
              {RECORD_LISTS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone="neutral"
                  title={t(`moderation.${name}.title`)}
                  subtitle={t(`moderation.${name}.hint`)}
                  onPress={() => router.push(`/moderation/${name}`)}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </DetailScreen>
  );
}
