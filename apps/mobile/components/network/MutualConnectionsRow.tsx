import type { MutualConnections } from "@crewgrid/api-client";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Avatar } from "../media/Avatar";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type MutualConnectionsRowProps = { userId: string; mutualConnections: MutualConnections };

/** Opens the mutual connections with `userId`. Renders nothing if there are none. */
export function MutualConnectionsRow({
  userId,
  mutualConnections: { count, members },
}: MutualConnectionsRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) return null;

  const names = members.map((member) => member.name).join(", ");
  const otherCount = count - members.length;
  return (
    <Touchable onPress={() => router.push(`/connections/mutual/${userId}`)} style={styles.row}>
      <Row>
        {members.map((member, index) => (
          <View key={member.userId} style={[styles.avatar, index > 0 && styles.overlapping]}>
            <Avatar member={member} size={32} />
          </View>
        ))}
      </Row>
      <Column fill>
        <Text variant="label" weight="semibold">
          {t("network.mutual.count", { count })}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {otherCount > 0
            ? t("network.mutual.namesAndOthers", { names, count: otherCount })
            : names}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  avatar: { borderWidth: 2, borderRadius: radius.pill, borderColor: colors.card },
  overlapping: { marginLeft: -spacing.sm },
}));
