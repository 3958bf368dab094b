import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMyCompaniesQuery } from "../../hooks/companies/companyQueries";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { hasCareerHistory } from "../../utils/profileSections";
import { CreateCompanyRow } from "../companies/CreateCompanyRow";
import { MyCompaniesCard } from "../companies/MyCompaniesCard";
import { RecentPosts } from "../posts/RecentPosts";
import { RecentProjects } from "../projects/RecentProjects";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { CompletenessCard } from "./CompletenessCard";
import { ImportPrompt } from "./ImportPrompt";
import { OwnProfileHeader } from "./OwnProfileHeader";
import { ProfileView } from "./ProfileView";
import { ProfileSections } from "./sections/ProfileSections";

export function OwnProfile(): ReactElement {
  const { t } = useTranslation();
  const { id, role } = useCurrentUser();
  // Started here, so that it does not wait for the profile's response.
  useMyCompaniesQuery();

  return (
    <ProfileView userId={id}>
      {(profile) => (
        <>
          <OwnProfileHeader profile={profile} />
          <MyCompaniesCard />
          {role === "moderator" && (
            <RowGroup>
              <ListRow
                icon={ShieldCheck}
                tone="info"
                title={t("profiles.links.moderation")}
                subtitle={t("profiles.links.moderationHint")}
                onPress={() => router.push("/moderation")}
              />
            </RowGroup>
          )}
          {!hasCareerHistory(profile) && <ImportPrompt />}
          <CompletenessCard profile={profile} />
          <ProfileSections isOwner profile={profile} />
          <RecentProjects memberId={id} />
          <RowGroup>
            <ListRow
              icon={ArrowDownUp}
              title={t("profiles.links.import")}
              subtitle={t("profiles.links.importHint")}
              onPress={() => router.push("/import")}
            />
            <CreateCompanyRow />
          </RowGroup>
          <RecentPosts authorId={id} />
        </>
      )}
    </ProfileView>
  );
}
