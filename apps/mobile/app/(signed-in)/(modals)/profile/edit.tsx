import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EditorFallback } from "../../../../components/profiles/editors/EditorFallback";
import { HeaderEditor } from "../../../../components/profiles/editors/HeaderEditor";
import { useOwnProfileQuery } from "../../../../hooks/profiles/useOwnProfileQuery";

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useOwnProfileQuery();

  if (!profileQuery.data) {
    return <EditorFallback title={t("profiles.header.title")} query={profileQuery} />;
  }
  return <HeaderEditor profile={profileQuery.data} />;
}
