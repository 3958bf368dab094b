import type { MemberSummary } from "@crewgrid/api-client";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import User from "lucide-react-native/icons/user";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGoBack } from "../../hooks/useGoBack";
import { ReportSheet } from "../moderation/ReportSheet";
import { BlockMemberSheet } from "../network/BlockMemberSheet";
import { ActionMenu } from "../ui/ActionMenu";

export function ConversationMenu({ peer }: { peer: MemberSummary }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/messages");
  const [openSheet, setOpenSheet] = useState<"report" | "block" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ActionMenu
        actions={[
          {
            label: t("chat.thread.viewProfile"),
            icon: User,
            onPress: () => router.push(`/members/${peer.userId}`),
          },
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
