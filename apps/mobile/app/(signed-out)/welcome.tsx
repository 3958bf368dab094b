import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { WindFarmIllustration } from "../../components/auth/WindFarmIllustration";
import { Screen } from "../../components/layout/Screen";
import { Button } from "../../components/ui/Button";
import { Logo } from "../../components/ui/Logo";
import { Column, Row } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { spacing } from "../../theme/tokens";

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider appearance="dark">
      <Screen title={t("auth.welcome.title")}>
        <ScrollView bounces={false} contentContainerStyle={styles.growing}>
          <SafeAreaView style={styles.growing}>
            <View style={[styles.column, styles.introduction]}>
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
            <Column gap="md" style={[styles.column, styles.actions]}>
              <Button label={t("auth.createAccount")} onPress={() => router.push("/sign-up")} />
              <Button
                variant="neutral"
                label={t("auth.signIn.title")}
                onPress={() => router.push("/sign-in")}
              />
              <Button
                variant="text"
                icon={Mail}
                label={t("auth.emailLink")}
                onPress={() => router.push("/auth/email-link")}
              />
            </Column>
          </SafeAreaView>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  column: { width: "100%", maxWidth: 420, alignSelf: "center", paddingHorizontal: spacing.xl },
  introduction: { flexGrow: 1, gap: spacing.md, paddingTop: 28 },
  brand: { marginBottom: spacing.lg },
  summary: { fontSize: 16, lineHeight: 24 },
  actions: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
});
