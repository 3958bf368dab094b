import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { EntrySelection } from "../../hooks/profile-import/useImportDraft";
import type { PreviewEntry } from "../../profile-import/buildImportPreview";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { ExpandableRowGroup } from "../profiles/ExpandableRowGroup";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { OptionRow } from "../ui/OptionRow";
import { Text } from "../ui/Text";

type EntryGroupProps = { title: string; entries: PreviewEntry[]; selection: EntrySelection };

/** One card of entries. Those that are not yet on the profile can be selected. */
export function EntryGroup({ title, entries, selection }: EntryGroupProps): ReactElement | null {
  const { t } = useTranslation();
  if (entries.length === 0) return null;

  const { isSelected, setSelected } = selection;
  const selectableEntries = entries.filter(({ status }) => status !== "existing");
  const isAllSelected = selectableEntries.every(isSelected);
  const toggleLabel = t(`profileImport.preview.${isAllSelected ? "deselectAll" : "selectAll"}`);

  const rows = entries.map((entry) =>
    entry.status === "existing" ? (
      <ListRow key={entry.id} title={entry.label} titleColor="secondary" subtitle={entry.details}>
        <Text variant="caption" color="success">
          {t("profileImport.preview.existing")}
        </Text>
      </ListRow>
    ) : (
      <View key={entry.id} style={styles.option}>
        <OptionRow
          role="checkbox"
          label={entry.label}
          description={joinDetails(
            entry.details,
            entry.status === "replacing" && t("profileImport.preview.replacing"),
          )}
          isSelected={isSelected(entry)}
          onPress={() => setSelected([entry], !isSelected(entry))}
        />
      </View>
    ),
  );
  return (
    <ExpandableRowGroup
      title={title}
      action={
        selectableEntries.length > 1 && (
          <Button
            variant="text"
            size="small"
            label={toggleLabel}
            accessibilityLabel={t("common.labelWithValue", { label: title, value: toggleLabel })}
            onPress={() => setSelected(selectableEntries, !isAllSelected)}
          />
        )
      }
    >
      {rows}
    </ExpandableRowGroup>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: spacing.xs } });
