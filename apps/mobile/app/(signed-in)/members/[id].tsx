import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { MemberMenu } from "../../../components/profiles/MemberMenu";
import { MemberProfile } from "../../../components/profiles/MemberProfile";
import { OwnProfile } from "../../../components/profiles/OwnProfile";
import { useProfileQuery } from "../../../hooks/profiles/useProfileQuery";
import { useCurrentUser } from "../../../hooks/useCurrentUser";

export default function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwner = id === useCurrentUser().id;
  const { data: profile, isError } = useProfileQuery(id);
  const title = profile && !isError ? profile.name : t("profiles.title");
  return (
    <DetailScreen title={title} actions={!isOwner && <MemberMenu userId={id} />}>
      {isOwner ? <OwnProfile /> : <MemberProfile key={id} userId={id} />}
    </DetailScreen>
  );
}
