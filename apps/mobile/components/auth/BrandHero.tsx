import type { ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme/tokens";
import { Logo } from "../ui/Logo";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { WindFarmIllustration } from "./WindFarmIllustration";

/** The logo, tagline and illustration. It grows to fill a navy parent. */
export function BrandHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.introduction}>
        <Row gap="md" style={styles.brand}>
          <Logo size={40} />
          <Text variant="title">{t("common.appName")}</Text>
        </Row>
        <Text role="heading" variant="hero" maxFontSizeMultiplier={1.4}>
          <Trans
            i18nKey="auth.welcome.heading"
            components={{ accent: <Text variant="hero" color="accent" /> }}
          />
        </Text>
        <Text color="secondary" style={styles.summary}>
          {t("auth.welcome.summary")}
        </Text>
      </View>
      <WindFarmIllustration />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.narrowColumn,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: 28,
  },
  brand: { marginBottom: spacing.lg },
  summary: { fontSize: 16, lineHeight: 24 },
});
