import type { MemberSummary } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAge } from "../../hooks/useAge";
import { sizes, spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { Avatar } from "../media/Avatar";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type AuthorLineProps = {
  /** `null` stands for a deleted member. */
  author: MemberSummary | null;
  createdAt: string;
  isEdited?: boolean;
  avatarSize?: 32 | 40;
  /** An `ActionMenu`. */
  menu?: ReactNode;
};

/** Who wrote something and when. A press opens the author's profile. */
export function AuthorLine({
  author,
  createdAt,
  isEdited,
  avatarSize = 40,
  menu,
}: AuthorLineProps): ReactElement {
  const { t } = useTranslation();
  const age = useAge(createdAt);
  return (
    <Row align="flex-start">
      <Touchable
        disabled={!author}
        onPress={() => author && router.push(`/members/${author.userId}`)}
        style={styles.author}
      >
        <Avatar member={author} size={avatarSize} />
        <Column fill>
          <Row wrap align="baseline" style={styles.nameLine}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {author?.name ?? t("common.deletedMember")}
            </Text>
            <Text
              variant="caption"
              color="secondary"
            >{`· ${joinDetails(age, isEdited && t("common.edited"))}`}</Text>
          </Row>
          {author?.headline ? (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {author.headline}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {menu ? <View style={styles.menu}>{menu}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  nameLine: { columnGap: spacing.xs },
  menu: { marginTop: -spacing.md, marginRight: -spacing.md },
});
