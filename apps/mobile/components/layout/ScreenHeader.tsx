import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useGoBack } from "../../hooks/useGoBack";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ContentColumn } from "./ContentColumn";

export type ScreenHeaderProps = {
  title: string;
  /** Replaces the visible title, for example with a member's avatar and name. */
  titleContent?: ReactNode;
  /** `close` is for a modal editor. */
  backButton?: "back" | "close" | "none";
  /** Replaces closing the screen, also for Android's back button. */
  onBack?: () => void;
  /** `IconButton`s or an `ActionMenu`. */
  actions?: ReactNode;
  /** `TopTabs`. */
  tabs?: ReactNode;
  hasBorder?: boolean;
};

export function ScreenHeader({
  title,
  titleContent,
  backButton = "back",
  onBack,
  actions,
  tabs,
  hasBorder = true,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const styles = useStyles();
  useAndroidBack(backButton === "none" ? undefined : onBack);
  return (
    <SafeAreaView edges={["top"]} style={[styles.header, hasBorder && styles.bordered]}>
      <ContentColumn>
        <Row style={[styles.row, backButton === "none" && styles.withoutBackButton]}>
          {backButton !== "none" && (
            <IconButton
              icon={backButton === "close" ? X : ChevronLeft}
              iconSize={backButton === "close" ? 24 : 26}
              label={t(`common.${backButton}`)}
              onPress={onBack ?? goBack}
            />
          )}
          <Column fill style={styles.title}>
            {titleContent ?? (
              <Text role="heading" variant="heading" numberOfLines={1}>
                {title}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
        {tabs}
      </ContentColumn>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  header: { backgroundColor: colors.card },
  bordered: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { minHeight: sizes.header, paddingHorizontal: 6 },
  withoutBackButton: { paddingLeft: spacing.md },
  title: { paddingLeft: spacing.xs, paddingRight: 10 },
}));
