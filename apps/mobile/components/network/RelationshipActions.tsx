import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { formatDate } from "../../utils/time";
import { OfflineNotice } from "../states/OfflineNotice";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { AnswerButtons } from "./AnswerButtons";
import { ConnectButton } from "./ConnectButton";
import { IconCaption } from "./IconCaption";
import { MemberFollowButton } from "./MemberFollowButton";
import { MessageButton } from "./MessageButton";

/** Connect, Follow and Message on another member's profile, with the reason for a disabled one. */
export function RelationshipActions({ member }: { member: RelatedMember }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = member;
  const { connectionState, retryAt, canMessage } = member.relationship;
  const isInCooldown = connectionState === "none" && retryAt !== null;
  return (
    <Column gap="sm">
      {connectionState === "incoming" && (
        <Column gap="xs" style={styles.request}>
          <Text variant="label" color="primary">
            {t("network.connect.incomingNotice", { name })}
          </Text>
          <AnswerButtons member={member} acceptVariant="primary" />
        </Column>
      )}
      <Row wrap style={styles.buttons}>
        {connectionState !== "incoming" && (
          <ConnectButton
            member={member}
            variant="primary"
            isDisabled={isInCooldown}
            style={styles.button}
          />
        )}
        <MemberFollowButton member={member} style={styles.button} />
        <MessageButton
          member={member}
          variant={connectionState === "connected" ? "primary" : "outline"}
          style={styles.button}
        />
      </Row>
      {isInCooldown && (
        <IconCaption
          icon={Clock}
          color="warning"
          text={t("network.connect.cooldown", { date: formatDate(retryAt) })}
        />
      )}
      {!canMessage && (
        <IconCaption icon={Lock} text={t("network.message.connectionsOnly", { name })} />
      )}
      <OfflineNotice />
    </Column>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radius }) => ({
  request: {
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: tones.primary.background,
  },
  buttons: { columnGap: spacing.sm },
  button: { flexGrow: 1 },
}));
