import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { Platform, View } from "react-native";

import { useIsModalRoute } from "../../hooks/useIsModalRoute";
import { usePageTitle } from "../../hooks/usePageTitle";
import { useTheme } from "../../theme/useTheme";
import { RegisterQueryContext, ScreenQueriesContext, type ScreenQuery } from "./screenQueries";

type ScreenProps = {
  title: string;
  surface?: "page" | "card";
  /** True when a navy header lies under the status bar. */
  hasDarkHeader?: boolean;
  children: ReactNode;
};

function ScreenStatusBar({ hasDarkHeader }: Pick<ScreenProps, "hasDarkHeader">): ReactElement {
  const { scheme } = useTheme();
  // An iOS modal starts below the status bar, which then lies on a dark backdrop.
  const hasDarkBackdrop = useIsModalRoute() && Platform.OS === "ios";
  const isBackgroundDark = hasDarkHeader || hasDarkBackdrop || scheme === "dark";
  return <StatusBar style={isBackgroundDark ? "light" : "dark"} />;
}

/** What every layout shares: the background, page title, status bar and list of queries. */
export function Screen({
  title,
  surface = "page",
  hasDarkHeader,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [queries, setQueries] = useState<readonly ScreenQuery[]>([]);
  usePageTitle(title);

  const registerQuery = useCallback((query: ScreenQuery) => {
    setQueries((current) => [...current, query]);
    return (): void => setQueries((current) => current.filter((entry) => entry !== query));
  }, []);

  return (
    <View role="main" style={{ flex: 1, backgroundColor: colors[surface] }}>
      {isFocused && <ScreenStatusBar hasDarkHeader={hasDarkHeader} />}
      <RegisterQueryContext value={registerQuery}>
        <ScreenQueriesContext value={queries}>{children}</ScreenQueriesContext>
      </RegisterQueryContext>
    </View>
  );
}
