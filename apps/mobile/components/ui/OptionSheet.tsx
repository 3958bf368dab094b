import { FlashList } from "@shopify/flash-list";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { searchByName } from "../../utils/nameSearch";
import { type Option, OptionRow } from "./OptionRow";
import { SearchField } from "./SearchField";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

type SearchableOptionsProps<Value extends string> = {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
};

function SearchableOptions<Value extends string>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  // On a phone, the keyboard would cover half of the options.
  const shouldFocusSearch = useIsWideWindow();
  const [query, setQuery] = useState("");
  return (
    <>
      <SearchField
        autoFocus={shouldFocusSearch}
        value={query}
        onChangeText={setQuery}
        placeholder={t("common.search")}
      />
      <FlashList
        data={searchByName(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Text color="secondary">{t("common.noMatches", { query })}</Text>}
      />
    </>
  );
}

export type OptionSheetProps<Value extends string> = Pick<
  SheetProps,
  "isOpen" | "onClose" | "title"
> & {
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
};

/** Picks one option and closes. A long list gains a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <OptionRow
        {...option}
        isSelected={option.value === value}
        onPress={() => {
          sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View role="radiogroup">
          {options.map((option) => (
            <Fragment key={option.value}>{renderOption(option)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}
