import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { truncateText } from "../../utils/text";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { ChipBar } from "../ui/ChipBar";
import { SectionHeader } from "../ui/SectionHeader";

const MAX_LABEL_LENGTH = 30;

type RecentSearchesProps = {
  searches: readonly string[];
  onSelect: (text: string) => void;
  onClear: () => void;
};

export function RecentSearches({
  searches,
  onSelect,
  onClear,
}: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation();
  if (searches.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("search.recent.title")}
        action={
          <Button
            size="small"
            variant="text"
            label={t("common.clear")}
            accessibilityLabel={t("search.recent.clear")}
            onPress={onClear}
          />
        }
      />
      <ChipBar>
        {searches.map((text) => (
          <Chip
            key={text}
            icon={History}
            label={truncateText(text, MAX_LABEL_LENGTH)}
            accessibilityLabel={t("search.recent.searchAgain", { text })}
            onPress={() => onSelect(text)}
          />
        ))}
      </ChipBar>
    </>
  );
}
