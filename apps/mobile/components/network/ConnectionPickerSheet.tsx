import type { NetworkMember } from "@crewgrid/api-client";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useConnectionsQuery } from "../../hooks/network/connectionQueries";
import { useSearchText } from "../../hooks/search/useSearchText";
import { spacing } from "../../theme/tokens";
import { MemberRow } from "../members/MemberRow";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { SearchField } from "../ui/SearchField";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { Column } from "../ui/Stack";

type ConnectionOptionsProps = {
  onSelect: (member: NetworkMember) => void;
  excludedUserIds?: readonly string[];
};

function ConnectionOptions({ onSelect, excludedUserIds }: ConnectionOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { q, fieldProps } = useSearchText();
  const query = useConnectionsQuery(q);
  const members = query.data?.items
    .map((connection) => connection.member)
    .filter((member) => !excludedUserIds?.includes(member.userId));
  return (
    <>
      <SearchField {...fieldProps} placeholder={t("network.connections.searchPlaceholder")} />
      <Column fill style={styles.list}>
        <PagedList
          hasCompactStates
          variant="rows"
          query={{ ...query, data: members }}
          getKey={(member) => member.userId}
          renderItem={(member) => (
            <MemberRow member={member} avatarSize={40} onPress={() => onSelect(member)} />
          )}
          emptyState={
            <EmptyState
              isCompact
              icon={q ? SearchX : Users}
              title={t(`network.connections.${q ? "noMatchTitle" : "noneToPickTitle"}`)}
              message={
                q ? t("common.noMatches", { query: q }) : t("network.connections.noneToPickMessage")
              }
            />
          }
        />
      </Column>
    </>
  );
}

type ConnectionPickerSheetProps = Pick<SheetProps, "title" | "isOpen" | "onClose"> &
  ConnectionOptionsProps;

/** Picks one of the member's connections and closes. It loads them only while it is open. */
export function ConnectionPickerSheet({
  onSelect,
  excludedUserIds,
  ...sheetProps
}: ConnectionPickerSheetProps): ReactElement {
  function selectMember(member: NetworkMember): void {
    sheetProps.onClose();
    onSelect(member);
  }

  return (
    <Sheet {...sheetProps} isFullHeight>
      <ConnectionOptions onSelect={selectMember} excludedUserIds={excludedUserIds} />
    </Sheet>
  );
}

// The sheet and the list both have the screen margin.
const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
