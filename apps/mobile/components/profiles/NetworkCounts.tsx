import type { Profile } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../theme/tokens";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { formatCount } from "../../utils/counts";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type CountProps = { tab: "connections" | "followers" | "following"; count: number };

function CountText({ tab, count }: CountProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Text variant="caption" color="secondary">
      <Text variant="caption" weight="semibold">
        {formatCount(count)}
      </Text>
      {isNarrow ? "\n" : " "}
      {t(`profiles.counts.${tab}`, { count })}
    </Text>
  );
}

function CountLink(props: CountProps): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/connections?tab=${props.tab}`)} style={styles.link}>
      <CountText {...props} />
    </Touchable>
  );
}

type NetworkCountsProps = { profile: Profile; isOwner: boolean };

/** On the own profile, each count opens its list. */
export function NetworkCounts({ profile, isOwner }: NetworkCountsProps): ReactElement {
  const Count = isOwner ? CountLink : CountText;
  return (
    <Row wrap style={[styles.row, isOwner && styles.linkRow]}>
      <Count tab="connections" count={profile.connectionCount} />
      <Count tab="followers" count={profile.followerCount} />
      <Count tab="following" count={profile.followingCount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg },
  // The touch targets extend into the card's gaps.
  linkRow: { marginVertical: -spacing.md },
  link: { minHeight: sizes.touchTarget, justifyContent: "center", paddingVertical: spacing.md },
});
