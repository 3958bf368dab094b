import { type Profile, zMemberSummary } from "@crewgrid/api-client";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isUnavailableError } from "../../api/errors";
import { useRecentPostsQuery } from "../../hooks/posts/postQueries";
import { useProfileQuery } from "../../hooks/profiles/useProfileQuery";
import { useRecentProjectsQuery } from "../../hooks/projects/projectQueries";
import { useRecordCache } from "../../hooks/useRecordCache";
import { ScrollContent } from "../layout/ScrollContent";
import { NotFoundState } from "../states/NotFoundState";
import { QueryView } from "../states/QueryView";
import { LoadingProfile, ProfileSkeleton } from "./ProfileSkeleton";

type ProfileViewProps = { userId: string; children: (profile: Profile) => ReactNode };

/** The scrolling body of a profile screen, and its states before the profile has loaded. */
export function ProfileView({ userId, children }: ProfileViewProps): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery(userId);
  const { findRecord } = useRecordCache(zMemberSummary, "userId");
  // Started here, so that they do not wait for the profile's response.
  useRecentProjectsQuery(userId);
  useRecentPostsQuery({ authorId: userId });

  const listedMember = profileQuery.isLoading ? findRecord(userId) : undefined;
  if (listedMember) return <LoadingProfile member={listedMember} />;

  const notFoundState = (
    <NotFoundState title={t("profiles.notFound.title")} message={t("profiles.notFound.message")} />
  );
  return (
    <QueryView
      query={profileQuery}
      skeleton={<ProfileSkeleton />}
      errorState={isUnavailableError(profileQuery.error) ? notFoundState : undefined}
    >
      {(profile) => <ScrollContent>{children(profile)}</ScrollContent>}
    </QueryView>
  );
}
