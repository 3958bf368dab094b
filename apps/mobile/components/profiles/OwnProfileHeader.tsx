import type { Profile } from "@crewgrid/api-client";
import { router } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { hasCareerHistory } from "../../utils/profileSections";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { ProfileHeader } from "./ProfileHeader";
import { ShareProfileButton } from "./ShareProfileButton";

export function OwnProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const cornerActions = (
    <>
      <IconButton
        icon={Settings}
        color="secondary"
        label={t("common.navigation.settings")}
        onPress={() => router.push("/settings")}
      />
      <ShareProfileButton member={profile} color="secondary" />
    </>
  );
  return (
    <ProfileHeader isOwner profile={profile} cornerActions={cornerActions}>
      <Row wrap gap="sm">
        <Button
          // On an empty profile, the import is the primary action.
          variant={hasCareerHistory(profile) ? "primary" : "outline"}
          icon={isNarrow ? undefined : BookUser}
          label={t("profiles.careerPassport")}
          onPress={() => router.push("/passport")}
          style={{ flexGrow: 8 }}
        />
        <Button
          variant="outline"
          label={t("common.edit")}
          accessibilityLabel={t("profiles.header.title")}
          onPress={() => router.push("/profile/edit")}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </ProfileHeader>
  );
}
