import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { isUnavailableError } from "../../api/errors";
import { useProfileQuery } from "../../hooks/profiles/useProfileQuery";
import { ReportSheet } from "../moderation/ReportSheet";
import { ActionMenu } from "../ui/ActionMenu";
import { ShareProfileButton } from "./ShareProfileButton";

/** The header actions of another member's profile. */
export function MemberMenu({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: profile, error } = useProfileQuery(userId);
  const [openSheet, setOpenSheet] = useState<"report" | "block" | null>(null);
  if (!profile || isUnavailableError(error)) return null;

  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ShareProfileButton member={profile} />
      <ActionMenu
        actions={[
          { label: t("profiles.menu.report"), icon: Flag, onPress: () => setOpenSheet("report") },
        ]}
      />
      <ReportSheet
        isOpen={openSheet === "report"}
        onClose={closeSheet}
        targetType="profile"
        targetId={userId}
      />
    </>
  );
}
