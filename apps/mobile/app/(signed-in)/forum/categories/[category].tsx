import { zCategory } from "@crewgrid/api-client";
import { router, useLocalSearchParams } from "expo-router";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ThreadList } from "../../../../components/forum/ThreadList";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { NotFoundState } from "../../../../components/states/NotFoundState";
import { OfflineNotice } from "../../../../components/states/OfflineNotice";
import { Button } from "../../../../components/ui/Button";
import { SearchField } from "../../../../components/ui/SearchField";
import { useSearchText } from "../../../../hooks/search/useSearchText";
import { useIsOnline } from "../../../../hooks/useIsOnline";
import { getCategoryName } from "../../../../utils/categories";

export default function ForumCategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const category = zCategory.safeParse(useLocalSearchParams().category).data;
  const { q, fieldProps } = useSearchText();

  if (!category) {
    return (
      <DetailScreen title={t("forum.title")}>
        <NotFoundState />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={getCategoryName(category)}
      footer={
        <>
          <OfflineNotice />
          <Button
            icon={MessageSquarePlus}
            label={t("forum.start")}
            isDisabled={!isOnline}
            onPress={() => router.push({ pathname: "/forum/threads/new", params: { category } })}
          />
        </>
      }
    >
      <ThreadList
        q={q}
        category={category}
        header={<SearchField {...fieldProps} placeholder={t("forum.searchCategory")} />}
      />
    </DetailScreen>
  );
}
