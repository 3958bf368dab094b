import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "../../../../components/layout/QueryScreen";
import { HeaderEditor } from "../../../../components/profiles/editors/HeaderEditor";
import { useOwnProfileQuery } from "../../../../hooks/profiles/useOwnProfileQuery";

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useOwnProfileQuery();

  return (
    <QueryScreen title={t("profiles.header.title")} query={profileQuery}>
      {(profile) => <HeaderEditor profile={profile} />}
    </QueryScreen>
  );
}
