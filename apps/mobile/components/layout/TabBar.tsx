import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { TABS } from "./tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;

  function openTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // useScrollToTop listens for this event on the active tab.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (routeName !== activeRouteName) navigation.navigate(routeName);
  }

  return (
    <Row
      role="tablist"
      aria-label={t("common.navigation.label")}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, routeName, icon: TabIcon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? colors.accent : colors.navigationInactive;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <TabIcon size={24} color={color} />
            <Text
              variant="small"
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={[styles.label, { color }]}
            >
              {t(`common.navigation.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: scheme === "dark" ? colors.card : colors.navigation,
    backgroundColor: colors.navigation,
  },
  tab: { flex: 1, alignItems: "center", gap: 1, paddingTop: 9, paddingBottom: 5 },
  label: { fontSize: 11 },
}));
