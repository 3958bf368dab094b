import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type TopTabsProps<Value extends string> = {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

/** The `tabs` of a `TabScreen` or `DetailScreen`. They scroll when they do not fit. */
export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[
              styles.tab,
              tabs.length === 2 && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              weight="semibold"
              color={isSelected ? "default" : "secondary"}
              align="center"
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ scheme, colors, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: 45,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  // A shared minimum above both labels' widths makes two tabs equally wide.
  equalWidth: { minWidth: 150 },
  selected: { borderBottomColor: scheme === "dark" ? colors.accent : colors.primary },
}));
