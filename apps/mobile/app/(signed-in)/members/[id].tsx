import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { MemberMenu } from "../../../components/profiles/MemberMenu";
import { MemberProfile } from "../../../components/profiles/MemberProfile";
import { OwnProfile } from "../../../components/profiles/OwnProfile";
import { useCurrentUser } from "../../../hooks/useCurrentUser";

export default function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwner = id === useCurrentUser().id;
  return (
    <DetailScreen title={t("profiles.title")} actions={!isOwner && <MemberMenu userId={id} />}>
      {isOwner ? <OwnProfile /> : <MemberProfile key={id} userId={id} />}
    </DetailScreen>
  );
}
