import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { LegalDocument } from "../../components/legal/LegalDocument";
import { LEGAL_PAGES } from "../../components/legal/legalPages";
import { NotFoundState } from "../../components/states/NotFoundState";
import { TopTabs } from "../../components/ui/TopTabs";

export default function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ page: string }>();
  const page = LEGAL_PAGES.find((name) => name === parameters.page);

  if (!page) {
    return (
      <DetailScreen title={t("system.notFound.header")}>
        <NotFoundState />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={t(`legal.${page}.title`)}
      tabs={
        <TopTabs
          tabs={LEGAL_PAGES.map((value) => ({ value, label: t(`legal.${value}.tab`) }))}
          value={page}
          onChange={(value) => router.setParams({ page: value })}
        />
      }
    >
      <LegalDocument key={page} page={page} />
    </DetailScreen>
  );
}
