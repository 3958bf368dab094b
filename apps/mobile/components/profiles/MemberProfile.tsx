import Briefcase from "lucide-react-native/icons/briefcase";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hasAnySection } from "../../utils/profileSections";
import { MutualConnectionsRow } from "../network/MutualConnectionsRow";
import { RelationshipActions } from "../network/RelationshipActions";
import { RecentPosts } from "../posts/RecentPosts";
import { RecentProjects } from "../projects/RecentProjects";
import { EmptyState } from "../states/EmptyState";
import { Card } from "../ui/Card";
import { ProfileHeader } from "./ProfileHeader";
import { ProfileView } from "./ProfileView";
import { ProfileSections } from "./sections/ProfileSections";

/** Another member's profile. */
export function MemberProfile({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileView userId={userId}>
      {(profile) => (
        <>
          <ProfileHeader profile={profile} isOwner={false}>
            <MutualConnectionsRow userId={userId} mutualConnections={profile.mutualConnections} />
            <RelationshipActions member={profile} />
          </ProfileHeader>
          <ProfileSections profile={profile} isOwner={false} />
          {!hasAnySection(profile) && (
            <Card>
              <EmptyState
                isCompact
                icon={Briefcase}
                title={t("profiles.noSections.title")}
                message={t("profiles.noSections.message", { name: profile.name })}
              />
            </Card>
          )}
          <RecentProjects memberId={userId} />
          <RecentPosts authorId={userId} />
        </>
      )}
    </ProfileView>
  );
}
