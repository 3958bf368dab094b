import type { Block } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnblockMutation } from "../../hooks/network/blockQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { formatDate } from "../../utils/time";
import { Avatar } from "../media/Avatar";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";

/** Unlike a `MemberRow`, it opens nothing, because a block hides the profile. */
export function BlockedMemberRow({ block: { member, createdAt } }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useUnblockMutation(member);
  return (
    <ListRow
      title={member.name}
      subtitle={t("network.blockedList.since", { date: formatDate(createdAt) })}
      numberOfLines={2}
      leading={<Avatar member={member} size={48} />}
      action={
        <Button
          size="small"
          variant="outline"
          label={t("network.blockedList.unblock")}
          accessibilityLabel={t("network.blockedList.unblockNamed", { name: member.name })}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={mutate}
        />
      }
    />
  );
}
