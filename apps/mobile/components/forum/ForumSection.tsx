import type { Category } from "@crewgrid/api-client";
import { router } from "expo-router";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { CategoryFilterChip } from "../categories/CategoryFilterChip";
import { ChoiceChips } from "../ui/ChoiceChips";
import { ChipBar } from "../ui/ChipBar";
import { FloatingButton } from "../ui/FloatingButton";
import { ForumCategoryList } from "./ForumCategoryList";
import { ThreadList } from "./ThreadList";

const VIEWS = ["categories", "latest"] as const;

function ThreadSearchResults({ q }: { q: string }): ReactElement {
  const [category, setCategory] = useState<Category>();
  const header = (
    <ChipBar>
      <CategoryFilterChip value={category} onChange={setCategory} />
    </ChipBar>
  );
  return <ThreadList q={q} category={category} header={header} />;
}

/** Community's Forum tab. */
export function ForumSection({ q }: { q: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [view, setView] = useState<(typeof VIEWS)[number]>("categories");
  const viewChips = (
    <ChoiceChips
      values={VIEWS}
      value={view}
      getLabel={(name) => t(`forum.views.${name}`)}
      onChange={setView}
    />
  );
  return (
    <>
      {q !== "" && <ThreadSearchResults q={q} />}
      {q === "" && view === "categories" && <ForumCategoryList header={viewChips} />}
      {q === "" && view === "latest" && <ThreadList q={q} header={viewChips} />}
      <FloatingButton
        icon={MessageSquarePlus}
        label={t("forum.start")}
        isDisabled={!isOnline}
        onPress={() => router.push("/forum/threads/new")}
      />
    </>
  );
}
