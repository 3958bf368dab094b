import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { HeaderActions } from "../notifications/HeaderActions";
import { Logo } from "../ui/Logo";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ContentColumn } from "./ContentColumn";
import { OfflineBar } from "./OfflineBar";
import { RefreshButton } from "./RefreshButton";
import { Screen } from "./Screen";

type TabScreenProps = {
  title: string;
  /** Shows the logo and the app's name in place of `title`, unless the sidebar already does. */
  isBranded?: boolean;
  /** A `SearchField`. */
  search?: ReactNode;
  /** `TopTabs`. */
  tabs?: ReactNode;
  children: ReactNode;
};

/** One of the five tabs: the navy header over a body that fills the screen and does not scroll. */
export function TabScreen({
  title,
  isBranded,
  search,
  tabs,
  children,
}: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  const isBrandVisible = isBranded && !isWideWindow;
  return (
    <Screen title={title} hasDarkHeader>
      <ThemeProvider appearance="dark">
        <SafeAreaView edges={["top"]} style={styles.header}>
          <ContentColumn>
            <Row gap="md" style={styles.titleRow}>
              {isBrandVisible && <Logo />}
              <Text
                role="heading"
                variant="title"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {isBrandVisible ? t("common.appName") : title}
              </Text>
              <Row gap="xs">
                <RefreshButton />
                {!isWideWindow && <HeaderActions />}
              </Row>
            </Row>
            {search ? <Column style={styles.search}>{search}</Column> : null}
            {tabs}
          </ContentColumn>
        </SafeAreaView>
      </ThemeProvider>
      <OfflineBar />
      <ContentColumn fill>{children}</ContentColumn>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  header: { backgroundColor: colors.navigation },
  titleRow: { minHeight: sizes.header, paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: 10 },
}));
