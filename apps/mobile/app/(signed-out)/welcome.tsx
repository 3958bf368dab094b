import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { BrandHero } from "../../components/auth/BrandHero";
import { Screen } from "../../components/layout/Screen";
import { Button } from "../../components/ui/Button";
import { Column } from "../../components/ui/Stack";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { sizes, spacing } from "../../theme/tokens";

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider appearance="dark">
      <Screen title={t("auth.welcome.title")}>
        <ScrollView bounces={false} contentContainerStyle={styles.growing}>
          <SafeAreaView style={styles.growing}>
            <BrandHero />
            <Column gap="md" style={styles.actions}>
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
  actions: {
    width: "100%",
    maxWidth: sizes.narrowColumn,
    alignSelf: "center",
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
});
