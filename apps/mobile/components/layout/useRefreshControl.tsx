import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "../../theme/useTheme";
import { useScreenRefresh } from "./screenQueries";

/** A scroll view's `refreshControl` that refetches every query of the screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors, tones } = useTheme();
  const { canRefresh, isRefreshing, refreshScreen } = useScreenRefresh();
  return (
    <RefreshControl
      enabled={canRefresh}
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.textSecondary}
      colors={[tones.primary.foreground]}
      progressBackgroundColor={colors.card}
    />
  );
}
