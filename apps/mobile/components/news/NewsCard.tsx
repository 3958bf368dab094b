import type { NewsItem } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ExternalLink from "lucide-react-native/icons/external-link";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAge } from "../../hooks/useAge";
import { sizes, spacing } from "../../theme/tokens";
import { openWebPage } from "../../utils/openWebPage";
import { CompanyLogo } from "../media/CompanyLogo";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type NewsActionProps = { icon: LucideIcon; label: string; onPress: () => void };

function NewsAction({ icon, label, onPress }: NewsActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon icon={icon} size={16} color="secondary" />
      <Text variant="caption" weight="medium" color="secondary">
        {label}
      </Text>
    </Touchable>
  );
}

export function NewsCard({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const age = useAge(item.publishedAt);
  const openArticle = (): void => void openWebPage(item.url);
  const shareInPost = (): void =>
    router.push({ pathname: "/posts/new", params: { text: `${item.title}\n${item.url}` } });
  return (
    <Card style={styles.card}>
      <Touchable role="link" onPress={openArticle} style={styles.headline}>
        <Row gap="sm">
          <CompanyLogo company={{ id: item.source, name: item.source }} size={28} />
          <Row fill gap="xs">
            <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.source}>
              {item.source}
            </Text>
            <Text variant="caption" color="secondary">
              · {age}
            </Text>
          </Row>
        </Row>
        <Text variant="heading">{item.title}</Text>
      </Touchable>
      <Row wrap justify="space-between">
        <NewsAction icon={ExternalLink} label={t("news.open")} onPress={openArticle} />
        <NewsAction icon={SquarePen} label={t("news.share")} onPress={shareInPost} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The actions' touch targets supply the space around them.
  card: { gap: 0, paddingBottom: spacing.xs },
  headline: { gap: spacing.sm },
  source: { flexShrink: 1 },
  action: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 6 },
});
