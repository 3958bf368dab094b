import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useSessionStatus } from "../../hooks/useSessionStatus";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { Column, Row } from "../ui/Stack";
import { BrandHero } from "./BrandHero";

/** On a wide window, shows the brand where a signed-in member has the sidebar. */
export function BrandFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  const sessionStatus = useSessionStatus();
  return (
    <Row fill align="stretch">
      {isWideWindow && sessionStatus !== "signed-in" && (
        <View style={styles.panel}>
          <ThemeProvider appearance="dark">
            <BrandHero />
          </ThemeProvider>
        </View>
      )}
      <Column fill>{children}</Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  panel: {
    width: "38%",
    paddingTop: spacing.xxl,
    paddingBottom: 96,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.navigation,
  },
}));
