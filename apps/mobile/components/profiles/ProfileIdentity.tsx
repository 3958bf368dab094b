import type { MemberSummary } from "@crewgrid/api-client";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { Avatar } from "../media/Avatar";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type ProfileIdentityProps = {
  member: MemberSummary;
  location?: string;
  /** Icon buttons, stacked in the card's corner. */
  cornerActions?: ReactNode;
};

export function ProfileIdentity({
  member,
  location,
  cornerActions,
}: ProfileIdentityProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Avatar member={member} size={72} />
      <Column fill>
        <Text role="heading" aria-level={2} variant="title">
          {member.name}
        </Text>
        {member.headline !== "" && (
          <Text variant="label" weight="regular">
            {member.headline}
          </Text>
        )}
        {location !== undefined && (
          <Text variant="caption" color="secondary">
            {location}
          </Text>
        )}
      </Column>
      {cornerActions ? <Column style={styles.corner}>{cornerActions}</Column> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: { marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
});
