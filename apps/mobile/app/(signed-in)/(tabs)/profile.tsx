import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/layout/TabScreen";
import { OwnProfile } from "../../../components/profiles/OwnProfile";
import { Button } from "../../../components/ui/Button";
import { useOwnProfileQuery } from "../../../hooks/profiles/useOwnProfileQuery";

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: profile, isLoading } = useOwnProfileQuery();
  return (
    <TabScreen title={t("common.navigation.profile")}>
      <OwnProfile />
      {/* Settings, and with it Sign out, stays reachable when the profile cannot load. */}
      {!profile && !isLoading && (
        <Button
          variant="text"
          label={t("common.navigation.settings")}
          onPress={() => router.push("/settings")}
        />
      )}
    </TabScreen>
  );
}
