import type { CompanyOverview } from "@crewgrid/api-client";
import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Globe from "lucide-react-native/icons/globe";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getReadableTextColor } from "../../theme/brandColor";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { getCategoryName } from "../../utils/categories";
import { formatLocation } from "../../utils/countries";
import { openWebPage } from "../../utils/openWebPage";
import { joinDetails } from "../../utils/text";
import { CompanyLogo } from "../media/CompanyLogo";
import { RemoteImage } from "../media/RemoteImage";
import { CompanyFollowButton } from "../network/CompanyFollowButton";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type CompanyHeaderProps = { company: CompanyOverview; followerCount?: number };

export function CompanyHeader({ company, followerCount }: CompanyHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  const { name, bannerUrl, brandColor, website, category, country } = company;
  const details = joinDetails(category && getCategoryName(category), formatLocation(null, country));
  const brandTextStyle = brandColor !== null && { color: getReadableTextColor(brandColor) };

  return (
    <Card style={styles.card}>
      {bannerUrl !== null && (
        <RemoteImage
          image={{ url: bannerUrl }}
          label={t("companies.branding.bannerLabel", { name })}
          variant={isWideWindow ? "full" : "thumbnail"}
          style={styles.banner}
        />
      )}
      <Row
        gap="md"
        style={[
          styles.identity,
          brandColor !== null ? { backgroundColor: brandColor } : styles.unbranded,
        ]}
      >
        <View style={brandColor !== null && styles.logoFrame}>
          <CompanyLogo company={company} size={60} />
        </View>
        <Column fill>
          <Text role="heading" aria-level={2} variant="title" style={brandTextStyle}>
            {name}
          </Text>
          {details !== "" && (
            <Text variant="caption" color="secondary" style={brandTextStyle}>
              {details}
            </Text>
          )}
        </Column>
      </Row>
      <Column gap="sm" style={styles.body}>
        <Row wrap gap="sm">
          {company.verified ? (
            <Badge tone="info" icon={BadgeCheck} label={t("common.verified")} />
          ) : (
            <Badge tone="warning" icon={ShieldAlert} label={t("companies.notVerified")} />
          )}
          {followerCount !== undefined && (
            <Text variant="caption" color="secondary">
              {t("companies.followerCount", { count: followerCount })}
            </Text>
          )}
        </Row>
        <Row wrap style={styles.actions}>
          {company.isAdmin ? (
            <Button
              size="small"
              icon={LayoutDashboard}
              label={t("companies.manage")}
              onPress={() => router.navigate(`/companies/${company.id}/console`)}
              style={styles.action}
            />
          ) : (
            <CompanyFollowButton company={company} style={styles.action} />
          )}
          {website !== null && (
            <Button
              variant="neutral"
              size="small"
              icon={Globe}
              label={t("companies.website")}
              onPress={() => openWebPage(website)}
              style={styles.action}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  banner: { aspectRatio: 3 },
  identity: { padding: spacing.lg },
  unbranded: { paddingBottom: 0 },
  // Separates a logo from a brand colour that is the same as its own.
  logoFrame: { padding: 2, borderRadius: 17, backgroundColor: colors.paper },
  body: { padding: spacing.lg, paddingBottom: spacing.md },
  actions: { columnGap: spacing.sm },
  action: { flexGrow: 1 },
}));
