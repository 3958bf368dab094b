import { Link, usePathname, useSegments } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { useUnreadCounts } from "../../hooks/notifications/useUnreadCounts";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { CountBadge } from "../ui/CountBadge";
import { Divider } from "../ui/Divider";
import { Icon } from "../ui/Icon";
import { Logo } from "../ui/Logo";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { TABS } from "./tabs";

const SHORTCUTS = [
  { name: "messages", href: "/messages", icon: MessageCircle },
  { name: "notifications", href: "/notifications", icon: Bell },
  { name: "settings", href: "/settings", icon: Settings },
] as const;

/** The first path segments of the pushed screens that belong to a link, besides its own `href`. */
const RELATED_PATHS: Record<string, string[]> = {
  home: ["/posts"],
  search: ["/connections", "/people"],
  jobs: ["/applications"],
  community: ["/forum", "/projects"],
  profile: ["/import", "/moderation", "/passport"],
};

type SidebarLinkProps = {
  link: (typeof TABS | typeof SHORTCUTS)[number];
  dismissTo?: boolean;
  count?: number;
};

function SidebarLink({ link, dismissTo, count = 0 }: SidebarLinkProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [, firstSegment] = usePathname().split("/");
  const isActive = [link.href, ...(RELATED_PATHS[link.name] ?? [])].includes(`/${firstSegment}`);
  const color = isActive ? "accent" : "secondary";
  return (
    <Link asChild href={link.href} dismissTo={dismissTo}>
      <Touchable role="link" aria-current={isActive ? "page" : undefined}>
        <Row gap="md" style={[styles.link, isActive && styles.activeLink]}>
          <Icon icon={link.icon} size={22} color={color} />
          <Text weight={isActive ? "semibold" : "medium"} color={color}>
            {t(`common.navigation.${link.name}`)}
          </Text>
          <CountBadge count={count} style={styles.count} />
        </Row>
      </Touchable>
    </Link>
  );
}

export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const segments: string[] = useSegments();
  const unreadCounts: Record<string, number> = useUnreadCounts();
  const isTabCovered = !segments.includes("(tabs)");
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t("common.navigation.label")}
      edges={["top"]}
      style={styles.sidebar}
    >
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Text variant="title">{t("common.appName")}</Text>
      </Row>
      <Column gap="xs">
        {TABS.map((tab) => (
          <SidebarLink key={tab.name} link={tab} dismissTo={isTabCovered} />
        ))}
      </Column>
      <Divider />
      <Column gap="xs">
        {SHORTCUTS.map((shortcut) => (
          <SidebarLink key={shortcut.name} link={shortcut} count={unreadCounts[shortcut.name]} />
        ))}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  sidebar: {
    width: sizes.sidebar,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.card,
    backgroundColor: colors.navigation,
  },
  brand: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radius.lg },
  count: { marginLeft: "auto" },
  activeLink: { backgroundColor: colors.card },
}));
