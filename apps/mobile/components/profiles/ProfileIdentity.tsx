import type { MemberSummary } from "@crewgrid/api-client";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { Avatar } from "../media/Avatar";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

/** A longer headline takes the card's full width, under the photo. */
const MAX_HEADLINE_LENGTH_BESIDE_PHOTO = 70;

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
  const isStacked =
    useIsNarrowWindow() || member.headline.length > MAX_HEADLINE_LENGTH_BESIDE_PHOTO;
  const details = (
    <Column>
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
  );
  return (
    <>
      <Row gap="md" align="flex-start">
        <Avatar member={member} size={72} />
        <Column fill style={styles.text}>
          <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5}>
            {member.name}
          </Text>
          {!isStacked && details}
        </Column>
        {cornerActions ? <Column style={styles.corner}>{cornerActions}</Column> : null}
      </Row>
      {isStacked && details}
    </>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: "center" },
  corner: { marginVertical: -spacing.sm, marginLeft: -spacing.sm, marginRight: -spacing.md },
});
