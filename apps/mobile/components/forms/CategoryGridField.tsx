import type { Category } from "@crewgrid/api-client";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useHaptics } from "../../hooks/useHaptics";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { CATEGORY_OPTIONS, MAX_CATEGORY_COUNT } from "../../utils/categories";
import { showErrorToast } from "../../utils/toast";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Field, FieldError, type PresetFieldProps } from "./Field";

const CELL_PADDING = 5;

/** One to five categories as a grid of tiles. */
export function CategoryGridField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: PresetFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playSelection } = useHaptics();
  const isSingleColumn = useIsNarrowWindow();
  const { field, fieldState } = useController({ control, name });
  const selectedCategories: Category[] = field.value;

  function toggleCategory(category: Category): void {
    playSelection();
    if (selectedCategories.includes(category)) {
      field.onChange(selectedCategories.filter((selected) => selected !== category));
    } else if (selectedCategories.length < MAX_CATEGORY_COUNT) {
      field.onChange([...selectedCategories, category]);
    } else {
      showErrorToast(t("forms.errors.tooManyCategories"));
    }
  }

  const grid = (
    <Column gap="sm">
      {/* Above the grid, whose last row is below the fold on a small phone. */}
      <FieldError message={fieldState.error?.message} />
      <View style={styles.grid}>
        {CATEGORY_OPTIONS.map((option) => {
          const isSelected = selectedCategories.includes(option.value);
          const color = isSelected ? "primary" : "default";
          return (
            <View key={option.value} style={[styles.cell, isSingleColumn && styles.fullWidthCell]}>
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                onPress={() => toggleCategory(option.value)}
                style={[styles.tile, isSelected && styles.selectedTile]}
              >
                <Icon icon={option.icon} size={22} color={color} />
                <Text variant="label" color={color} style={styles.label}>
                  {option.label}
                </Text>
                {isSelected && (
                  <View style={styles.check}>
                    <Icon icon={Check} size={16} color="primary" />
                  </View>
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
    </Column>
  );
  return label === undefined ? (
    grid
  ) : (
    <Field label={label} hint={hint}>
      {grid}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radius }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "50%", minHeight: 76, padding: CELL_PADDING },
  fullWidthCell: { width: "100%", minHeight: 58 },
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: {
    borderColor: tones.primary.foreground,
    backgroundColor: tones.primary.background,
  },
  label: { flex: 1 },
  check: { marginLeft: -spacing.sm, marginRight: 2 },
}));
