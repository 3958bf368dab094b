import { router } from "expo-router";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LEGAL_PAGE_ICONS, LEGAL_PAGES } from "../legal/legalPages";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

export function HelpLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("settings.groups.help")}>
      <ListRow
        icon={MessageSquareText}
        tone="success"
        title={t("settings.feedback.title")}
        subtitle={t("settings.feedback.hint")}
        onPress={() => router.push("/settings/feedback")}
      />
      {LEGAL_PAGES.map((page) => (
        <ListRow
          key={page}
          icon={LEGAL_PAGE_ICONS[page]}
          tone="neutral"
          title={t(`legal.${page}.title`)}
          onPress={() => router.push(`/legal/${page}`)}
        />
      ))}
    </RowGroup>
  );
}
