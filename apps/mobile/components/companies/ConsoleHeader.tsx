import type { CompanyConsole } from "@crewgrid/api-client";
import { differenceInDays } from "date-fns/differenceInDays";
import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import Crown from "lucide-react-native/icons/crown";
import Pencil from "lucide-react-native/icons/pencil";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../hooks/certifications/useToday";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { formatDate } from "../../utils/time";
import { HiddenBanner } from "../states/HiddenBanner";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { CompanyRow } from "./CompanyRow";
import { VerificationBanner } from "./VerificationBanner";

const RENEWAL_PROMPT_DAYS = 14;

type ShortcutProps = { icon: LucideIcon; label: string; href: Href };

function Shortcut({ icon, label, href }: ShortcutProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => router.push(href)} style={styles.shortcut}>
      <Icon icon={icon} color="primary" />
      <Text variant="label" weight="semibold" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The company, links to its settings, and banners for its verification and plan. */
export function ConsoleHeader({
  companyConsole,
}: {
  companyConsole: CompanyConsole;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { company, hasPendingOrder } = companyConsole;
  const companyPath = `/companies/${company.id}`;
  const openPlan = (): void => router.push(`${companyPath}/plan`);
  const premiumExpiry = company.plan === "premium" ? company.planExpiresAt : null;
  const shouldPromptRenewal =
    premiumExpiry !== null &&
    !hasPendingOrder &&
    differenceInDays(premiumExpiry, today) <= RENEWAL_PROMPT_DAYS;

  return (
    <>
      {company.hidden && <HiddenBanner />}
      <Card style={styles.card}>
        <CompanyRow
          company={company}
          subtitle={
            premiumExpiry
              ? t("plans.activeUntil", { date: formatDate(premiumExpiry) })
              : t("plans.free")
          }
        />
        <Row gap="sm" align="stretch">
          <Shortcut
            icon={Pencil}
            label={t("companies.console.edit")}
            href={`${companyPath}/edit`}
          />
          <Shortcut
            icon={Users}
            label={t("companies.admins.title")}
            href={`${companyPath}/admins`}
          />
          <Shortcut icon={Crown} label={t("plans.title")} href={`${companyPath}/plan`} />
        </Row>
      </Card>
      <VerificationBanner companyConsole={companyConsole} />
      {hasPendingOrder && (
        <Banner
          icon={Clock}
          message={t("plans.order.pendingNotice")}
          action={{ label: t("plans.order.view"), onPress: openPlan }}
        />
      )}
      {shouldPromptRenewal && (
        <Banner
          tone="warning"
          message={t("plans.expiresSoon", { date: formatDate(premiumExpiry) })}
          action={{ label: t("plans.renewShort"), onPress: openPlan }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radius }) => ({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
  shortcut: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: tones.primary.background,
  },
}));
