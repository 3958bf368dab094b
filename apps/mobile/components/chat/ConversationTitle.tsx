import type { MemberSummary } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sizes } from "../../theme/tokens";
import { Avatar } from "../media/Avatar";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function ConversationTitle({ peer }: { peer: MemberSummary | null }): ReactElement {
  const { t } = useTranslation();
  const content = (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      <Avatar member={peer} size={40} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {peer?.name ?? t("common.deletedMember")}
        </Text>
        {peer?.headline ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {peer.headline}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
  if (!peer) return content;
  return (
    <Touchable
      aria-label={t("chat.thread.profileOf", { name: peer.name })}
      onPress={() => router.push(`/members/${peer.userId}`)}
    >
      {content}
    </Touchable>
  );
}
