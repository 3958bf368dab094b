import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { BlockedMemberRow } from "../../../components/network/BlockedMemberRow";
import { EmptyState } from "../../../components/states/EmptyState";
import { PagedList } from "../../../components/states/PagedList";
import { Text } from "../../../components/ui/Text";
import { useBlocksQuery } from "../../../hooks/network/blockQueries";

export default function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  const hasBlocks = Boolean(query.data?.items.length);
  return (
    <DetailScreen title={t("network.blockedList.title")}>
      <PagedList
        variant="rows"
        query={query}
        getKey={(block) => block.member.userId}
        renderItem={(block) => <BlockedMemberRow key={block.member.userId} block={block} />}
        header={
          hasBlocks && (
            <Text variant="caption" color="secondary">
              {t("network.blockedList.explanation")}
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t("network.blockedList.emptyTitle")}
            message={t("network.blockedList.emptyMessage")}
          />
        }
      />
    </DetailScreen>
  );
}
