import type { MemberSummary } from "@crewgrid/api-client";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import User from "lucide-react-native/icons/user";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGoBack } from "../../hooks/useGoBack";
import { sizes } from "../../theme/tokens";
import { Avatar } from "../media/Avatar";
import { ReportSheet } from "../moderation/ReportSheet";
import { BlockMemberSheet } from "../network/BlockMemberSheet";
import { ActionMenu } from "../ui/ActionMenu";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function openProfile({ userId }: MemberSummary): void {
  router.push(`/members/${userId}`);
}

export function ConversationTitle({ peer }: { peer: MemberSummary | null }): ReactElement {
  const { t } = useTranslation();
  const content = (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      <Avatar member={peer} size={40} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {peer?.name ?? t("common.deletedMember")}
        </Text>
        {peer?.headline ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {peer.headline}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
  if (!peer) return content;
  return (
    <Touchable
      aria-label={t("chat.thread.profileOf", { name: peer.name })}
      onPress={() => openProfile(peer)}
    >
      {content}
    </Touchable>
  );
}

export function ConversationMenu({ peer }: { peer: MemberSummary }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/messages");
  const [openSheet, setOpenSheet] = useState<"report" | "block" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ActionMenu
        actions={[
          { label: t("chat.thread.viewProfile"), icon: User, onPress: () => openProfile(peer) },
          {
            label: t("chat.thread.reportMember"),
            icon: Flag,
            onPress: () => setOpenSheet("report"),
          },
          {
            label: t("chat.thread.blockMember"),
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheet("block"),
          },
        ]}
      />
      <ReportSheet
        isOpen={openSheet === "report"}
        onClose={closeSheet}
        targetType="profile"
        targetId={peer.userId}
      />
      <BlockMemberSheet
        member={peer}
        isOpen={openSheet === "block"}
        onClose={closeSheet}
        onBlocked={goBack}
      />
    </>
  );
}
