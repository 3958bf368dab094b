import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../layout/DetailScreen";
import { NotFoundState } from "../../states/NotFoundState";

export function EntryNotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t("profiles.header.title")} backButton="close">
      <NotFoundState />
    </DetailScreen>
  );
}
