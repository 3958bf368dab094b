import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { isUnavailableError } from "../../api/errors";
import { useProfileQuery } from "../../hooks/profiles/useProfileQuery";
import { useGoBack } from "../../hooks/useGoBack";
import { ReportSheet } from "../moderation/ReportSheet";
import { BlockMemberSheet } from "../network/BlockMemberSheet";
import { ActionMenu } from "../ui/ActionMenu";
import { ShareProfileButton } from "./ShareProfileButton";

/** The header actions of another member's profile. */
export function MemberMenu({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { data: profile, error } = useProfileQuery(userId);
  const [openSheetName, setOpenSheetName] = useState<"report" | "block" | null>(null);
  if (!profile || isUnavailableError(error)) return null;

  const closeSheet = (): void => setOpenSheetName(null);
  return (
    <>
      <ShareProfileButton member={profile} />
      <ActionMenu
        actions={[
          {
            label: t("profiles.menu.report"),
            icon: Flag,
            onPress: () => setOpenSheetName("report"),
          },
          {
            label: t("profiles.menu.block", { name: profile.name }),
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheetName("block"),
          },
        ]}
      />
      <ReportSheet
        isOpen={openSheetName === "report"}
        onClose={closeSheet}
        targetType="profile"
        targetId={userId}
      />
      <BlockMemberSheet
        member={profile}
        isOpen={openSheetName === "block"}
        onClose={closeSheet}
        onBlocked={goBack}
      />
    </>
  );
}
